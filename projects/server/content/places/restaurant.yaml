- name: Carluccio's
  description:
    en: >-
      Relaxed Italian dining by the food court on the way to piers A and B. Vegetarian, vegan and
      gluten-free options are listed; ask staff about allergens.
    tr: >-
      A ve B iskelelerine giderken yemek alanında, rahat bir ortamda İtalyan mutfağı. Vejetaryen,
      vegan ve glütensiz seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: carluccios
      zone: piers_a_b
      floor: 2
      nearestGate: C1
      position: { x: -150, y: 0 }
      hours: "24h"
      photoKeys: [dining-pasta, lounge-dining-room, dining-bar-wine-glasses]

- name: Komyuniti Bar & Restaurant
  description:
    en: >-
      Turkish and international dishes in the YOTEL hotel, by entrance 7 and check-in island R.
      Breakfast is served 06:00–10:30.
    tr: >-
      7 numaralı giriş ve R kontuar adasının yanındaki YOTEL'de Türk ve dünya mutfağı. Kahvaltı
      06:00–10:30 arasındadır.
  outlets:
    - id: komyuniti-bar-and-restaurant
      zone: departures_hall
      floor: 2
      hours: "24h"
      photoKeys: [lounge-dining-room, turkish-breakfast, dining-bar-wine-glasses]

- name: Nusr-Et
  description:
    en: >-
      Steaks and burgers from the Turkish restaurateur known as Salt Bae. The sign may read Saltbae.
    tr: >-
      Salt Bae adıyla tanınan Türk şefin restoranından steak ve burgerler. Tabelada Saltbae
      yazabilir.
  outlets:
    - id: nusr-et
      zone: pier_f
      floor: 2
      nearestGate: E2
      position: { x: 195, y: -85 }
      hours: "24h"
      photoKeys: [dining-steak-grill, dining-burger-and-fries, lounge-dining-room]

- name: Obicà
  description:
    en: >-
      An Italian restaurant built around a mozzarella bar. Vegetarian, vegan and gluten-free options
      are listed; ask staff about allergens.
    tr: >-
      Mozzarella barıyla öne çıkan bir İtalyan restoranı. Vejetaryen, vegan ve glütensiz seçenekler
      olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: obica-pier-f
      zone: pier_f
      hours: "24h"
      photoKeys: [dining-bar-wine-glasses, dining-pasta, dining-pizza-wood-oven]
    - id: obica-piers-a-b
      zone: piers_a_b
      hours: "24h"
      photoKeys: [dining-pasta, dining-pizza-wood-oven, dining-bar-wine-glasses]

- name: Pizzeria Enzo
  description:
    en: >-
      An Italian pizzeria on the way to piers A and B. It closes overnight. Gluten-free options are
      listed; ask staff about allergens.
    tr: >-
      A ve B iskelelerine giderken bir İtalyan pizzacısı. Geceleri kapalıdır. Glütensiz seçenekler
      olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: pizzeria-enzo
      zone: piers_a_b
      floor: 2
      nearestGate: C4
      position: { x: -320, y: -175 }
      hours: "07:00-23:00"
      photoKeys: [dining-pizza-wood-oven, dining-pasta]

- name: YO! Sushi
  description:
    en: >-
      Sushi and other Japanese dishes on the way to the A and B gates. Vegetarian, vegan and
      gluten-free options are listed; ask staff about allergens.
    tr: >-
      A ve B kapılarına giderken suşi ve diğer Japon yemekleri. Vejetaryen, vegan ve glütensiz
      seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: yo-sushi
      zone: piers_a_b
      floor: 2
      nearestGate: C3
      position: { x: -265, y: -125 }
      hours: "24h"
      photoKeys: [dining-sushi-platter, dining-restaurant-interior]
