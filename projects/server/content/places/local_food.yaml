- name: Cuisine Anatolia
  description:
    en: >-
      Turkish and Anatolian cooking, for a local meal without leaving the terminal. Vegetarian,
      vegan and gluten-free options are listed; ask staff about allergens.
    tr: >-
      Terminalden çıkmadan Türk ve Anadolu mutfağının lezzetlerini tadın. Vejetaryen, vegan ve
      glütensiz seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: cuisine-anatolia
      zone: piers_a_b
      hours: "24h"
      photoKeys: [turkish-adana-kebab, turkish-iskender-kebab, turkish-lahmacun, turkish-kunefe]

- name: Gram
  description:
    en: >-
      Turkish cooking with a light, healthy touch. Vegetarian, vegan and gluten-free options are
      listed; ask staff about allergens.
    tr: >-
      Türk mutfağının hafif ve sağlıklı bir yorumu. Vejetaryen, vegan ve glütensiz seçenekler olduğu
      belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: gram
      zone: piers_a_b
      floor: 2
      nearestGate: C4
      position: { x: -325, y: -155 }
      hours: "24h"
      photoKeys: [turkish-breakfast, turkish-kebab-flatbread, lounge-atrium-seating]

- name: HD Döner
  description:
    en: Döner in the public food court; no boarding pass is needed.
    tr: Herkese açık yemek alanında döner; biniş kartı gerekmez.
  outlets:
    - id: hd-doner
      zone: landside
      hours: "24h"
      photoKeys: [turkish-iskender-kebab, turkish-kebab-flatbread]

- name: Kaimakk
  description:
    en: A café for Turkish desserts, close to the D gates. Vegetarian and vegan options are listed.
    tr: >-
      D kapılarının yakınında, Türk tatlıları sunan bir kafe. Vejetaryen ve vegan seçenekler olduğu
      belirtiliyor.
  outlets:
    - id: kaimakk
      zone: pier_d
      hours: "24h"
      photoKeys: [turkish-kunefe, turkish-baklava, turkish-coffee-cup]

- name: Paşa Döner
  description:
    en: Döner in the food court on the way to pier F. The airport lists it as halal.
    tr: >-
      F iskelesine giderken yemek alanında döner. Havalimanının listesinde helal olarak
      belirtiliyor.
  outlets:
    - id: pasa-doner
      zone: pier_f
      hours: "24h"
      photoKeys: [turkish-iskender-kebab, turkish-kebab-flatbread]

- name: Pidem
  description:
    en: Pide, Türkiye's boat-shaped flatbread, baked with a choice of toppings.
    tr: Farklı malzemelerle hazırlanıp fırında pişirilen pide çeşitleri.
  outlets:
    - id: pidem-landside
      zone: landside
      hours: "24h"
      photoKeys: [turkish-pide, turkish-lahmacun]
    - id: pidem-pier-f
      zone: pier_f
      hours: "24h"
      photoKeys: [turkish-lahmacun, turkish-pide]
