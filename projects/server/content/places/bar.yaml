- name: Avenue Bistro Bar
  description:
    en: A French-style bistro bar for a drink and a bite on the way to the A and B gates.
    tr: A ve B kapılarına giderken bir şeyler içip atıştırabileceğiniz Fransız tarzı bistro bar.
  outlets:
    - id: avenue-bistro-bar
      zone: piers_a_b
      hours: "24h"
      photoKeys: [dining-bar-wine-glasses, lounge-dining-room, dining-bar-counter]

- name: Bi Bar
  description:
    en: A cocktail bar close to the A gates.
    tr: A kapılarının yakınında bir kokteyl barı.
  outlets:
    - id: bi-bar
      zone: pier_a
      hours: "24h"
      photoKeys: [dining-bar-counter, dining-bar-wine-glasses]

- name: Bottega
  description:
    en: An Italian wine bar among the shops of the Bosphorus zone.
    tr: Boğaz bölgesindeki mağazaların arasında bir İtalyan şarap barı.
  outlets:
    - id: bottega
      zone: bosphorus
      hours: "24h"
      photoKeys: [shop-sparkling-wine, dining-bar-wine-glasses, dining-pasta]

- name: Brewmark
  description:
    en: >-
      A pub serving beer and food on the way to the F gates. Vegetarian, vegan and gluten-free
      options are listed; ask staff about allergens.
    tr: >-
      F kapılarına giderken bira ve yemek için uğrayabileceğiniz bir pub. Vejetaryen, vegan ve
      glütensiz seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: brewmark
      zone: pier_f
      floor: 2
      nearestGate: E4
      position: { x: 325, y: -65 }
      hours: "24h"
      photoKeys: [dining-bar-counter, dining-burger-and-fries]

- name: Carluccio's Bar
  description:
    en: >-
      The Italian restaurant's bar, in the food court on the way to piers A and B. Vegetarian
      options are listed.
    tr: >-
      İtalyan restoranının, A ve B iskelelerine giderken yemek alanında bulunan barı. Vejetaryen
      seçenekler olduğu belirtiliyor.
  outlets:
    - id: carluccios-bar
      zone: piers_a_b
      hours: "24h"
      photoKeys: [dining-bar-wine-glasses, shop-sparkling-wine]

- name: Jackie's
  description:
    en: A bar that serves burgers, at the start of pier A. Vegetarian options are listed.
    tr: >-
      A iskelesinin başında, burger de yiyebileceğiniz bir bar. Vejetaryen seçenekler olduğu
      belirtiliyor.
  outlets:
    - id: jackies
      zone: pier_a
      nearestGate: A1
      position: { x: -355, y: -80 }
      hours: "24h"
      photoKeys: [dining-burger-and-fries, dining-bar-counter]

- name: Tickerdaze
  description:
    en: >-
      A pub and sports bar on the way to the A and B gates. Vegetarian, vegan and gluten-free
      options are listed; ask staff about allergens.
    tr: >-
      A ve B kapılarına giderken bir pub ve spor barı. Vejetaryen, vegan ve glütensiz seçenekler
      olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: tickerdaze
      zone: piers_a_b
      floor: 2
      nearestGate: A2
      position: { x: -295, y: -25 }
      hours: "24h"
      photoKeys: [dining-bar-counter, dining-burger-and-fries, dining-bar-wine-glasses]
