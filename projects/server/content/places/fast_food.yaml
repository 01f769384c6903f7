- name: Arby's
  description:
    en: >-
      Roast beef sandwiches and fries from the American chain. The pier F branch is in the food
      court.
    tr: >-
      Amerikan zincirinden rozbifli sandviçler ve patates kızartması. F iskelesi şubesi yemek
      alanındadır.
  outlets:
    - id: arbys-pier-b
      zone: pier_b
      nearestGate: C4
      position: { x: -380, y: -125 }
      hours: "24h"
      photoKeys: [dining-cheeseburger, dining-burger-and-fries, dining-restaurant-interior]
    - id: arbys-pier-f
      zone: pier_f
      nearestGate: E4
      position: { x: 355, y: -130 }
      hours: "24h"
      photoKeys: [dining-restaurant-interior, dining-burger-and-fries, dining-cheeseburger]

- name: Burger King
  description:
    en: >-
      Flame-grilled burgers and fries, served quickly at the counter. Vegetarian options are listed.
    tr: >-
      Ateşte ızgara burgerler ve patates kızartmasıyla hızlı bir öğün. Vejetaryen seçenekler olduğu
      belirtiliyor.
  outlets:
    - id: burger-king-arrivals-hall
      zone: arrivals_hall
      floor: 0
      position: { x: -55, y: 145 }
      hours: "24h"
      photoKeys: [dining-burger-and-fries, dining-cheeseburger, dining-restaurant-interior]
    - id: burger-king-departures-hall
      zone: departures_hall
      floor: 2
      hours: "24h"
      photoKeys: [dining-cheeseburger, dining-burger-and-fries, dining-restaurant-interior]
    - id: burger-king-domestic
      zone: domestic
      nearestGate: G2
      position: { x: 360, y: -20 }
      hours: "24h"
      photoKeys: [dining-burger-and-fries, dining-cheeseburger, dining-restaurant-interior]
    - id: burger-king-pier-d
      zone: pier_d
      hours: "24h"
      photoKeys: [dining-cheeseburger, dining-burger-and-fries, dining-restaurant-interior]
    - id: burger-king-pier-f
      zone: pier_f
      hours: "24h"
      photoKeys: [dining-restaurant-interior, dining-cheeseburger, dining-burger-and-fries]
    - id: burger-king-pier-f-f2
      zone: pier_f
      nearestGate: F2
      position: { x: 410, y: -215 }
      hours: "24h"
      photoKeys: [dining-burger-and-fries, dining-cheeseburger, dining-restaurant-interior]

- name: Carl's Jr.
  description:
    en: >-
      American chargrilled burgers in the food court on the way to piers A and B. Gluten-free
      options are listed; ask staff about allergens.
    tr: >-
      A ve B iskelelerine giderken yemek alanında Amerikan usulü ızgara burgerler. Glütensiz
      seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: carls-jr
      zone: piers_a_b
      floor: 3
      nearestGate: C2
      position: { x: -190, y: -110 }
      hours: "24h"
      photoKeys: [dining-cheeseburger, dining-burger-and-fries]

- name: McDonald's
  description:
    en: Familiar burgers and fries when time is short.
    tr: Vaktiniz azsa bildiğiniz burgerler ve patates kızartması.
  outlets:
    - id: mcdonalds-pier-b
      zone: pier_b
      nearestGate: B5
      position: { x: -480, y: -395 }
      hours: "24h"
      photoKeys: [dining-burger-and-fries, dining-cheeseburger]
    - id: mcdonalds-piers-a-b
      zone: piers_a_b
      floor: 3
      nearestGate: C3
      position: { x: -250, y: -100 }
      hours: "24h"
      photoKeys: [dining-cheeseburger, dining-burger-and-fries]

- name: Popeyes
  description:
    en: Louisiana-style fried chicken and chicken sandwiches.
    tr: Louisiana usulü çıtır tavuk ve tavuklu sandviçler.
  outlets:
    - id: popeyes-arrivals-hall
      zone: arrivals_hall
      floor: 0
      hours: "24h"
      photoKeys: [lounge-atrium-seating, dining-burger-and-fries, dining-restaurant-interior]
    - id: popeyes-domestic
      zone: domestic
      nearestGate: G2
      position: { x: 360, y: -30 }
      hours: "24h"
      photoKeys: [dining-burger-and-fries, dining-restaurant-interior, lounge-atrium-seating]
    - id: popeyes-landside
      zone: landside
      hours: "24h"
      photoKeys: [dining-restaurant-interior, dining-burger-and-fries, lounge-atrium-seating]
    - id: popeyes-pier-f
      zone: pier_f
      hours: "24h"
      photoKeys: [lounge-atrium-seating, dining-burger-and-fries, dining-restaurant-interior]
    - id: popeyes-piers-a-b
      zone: piers_a_b
      floor: 3
      nearestGate: C2
      position: { x: -190, y: -120 }
      hours: "24h"
      photoKeys: [dining-burger-and-fries, dining-restaurant-interior, lounge-atrium-seating]

- name: Sbarro
  description:
    en: New York-style pizza, sold by the slice. Vegetarian options are listed.
    tr: Dilimle satılan New York usulü pizza. Vejetaryen seçenekler olduğu belirtiliyor.
  outlets:
    - id: sbarro-domestic
      zone: domestic
      hours: "24h"
      photoKeys: [dining-pizza-wood-oven, dining-pasta, dining-restaurant-interior]
    - id: sbarro-landside
      zone: landside
      hours: "24h"
      photoKeys: [dining-pasta, dining-pizza-wood-oven, dining-restaurant-interior]
    - id: sbarro-pier-f
      zone: pier_f
      hours: "24h"
      photoKeys: [dining-pizza-wood-oven, dining-pasta, dining-restaurant-interior]
    - id: sbarro-piers-a-b
      zone: piers_a_b
      floor: 3
      nearestGate: C2
      position: { x: -205, y: -130 }
      hours: "24h"
      photoKeys: [dining-pasta, dining-pizza-wood-oven, dining-restaurant-interior]

- name: Shake Shack
  description:
    en: Burgers, crinkle-cut fries and shakes from the New York chain.
    tr: New Yorklu zincirden burger, tırtıklı patates ve milkshake.
  outlets:
    - id: shake-shack
      zone: piers_a_b
      floor: 2
      nearestGate: C1
      position: { x: -135, y: 0 }
      hours: "24h"
      photoKeys: [dining-cheeseburger, dining-burger-and-fries]

- name: Slim Chickens
  description:
    en: >-
      Chicken tenders and wings from the American chain, in the food court on the way to piers A and
      B.
    tr: A ve B iskelelerine giderken yemek alanında, Amerikan zincirinden tavuk fileto ve kanat.
  outlets:
    - id: slim-chickens
      zone: piers_a_b
      floor: 2
      nearestGate: C1
      position: { x: -125, y: -5 }
      hours: "24h"
      photoKeys: [dining-restaurant-interior, dining-burger-and-fries]

- name: Subway
  description:
    en: >-
      Sandwiches made to order with your choice of bread and fillings. Vegetarian options are
      listed.
    tr: >-
      Seçtiğiniz ekmek ve malzemelerle hazırlanan sandviçler. Vejetaryen seçenekler olduğu
      belirtiliyor.
  outlets:
    - id: subway-pier-f
      zone: pier_f
      hours: "24h"
      photoKeys: [dining-bakery-breads, dining-restaurant-interior]
    - id: subway-piers-a-b
      zone: piers_a_b
      floor: 3
      nearestGate: C2
      position: { x: -215, y: -130 }
      hours: "24h"
      photoKeys: [dining-restaurant-interior, dining-bakery-breads]

- name: The Gang Foods
  description:
    en: >-
      International street food in the food court on the way to piers A and B. Vegetarian options
      are listed.
    tr: >-
      A ve B iskelelerine giderken yemek alanında dünyadan sokak lezzetleri. Vejetaryen seçenekler
      olduğu belirtiliyor.
  outlets:
    - id: the-gang-foods
      zone: piers_a_b
      floor: 3
      nearestGate: C2
      position: { x: -225, y: -130 }
      hours: "24h"
      photoKeys: [turkish-kebab-flatbread, dining-burger-and-fries]

- name: Vivanda Burger
  description:
    en: >-
      Gourmet burgers on the way to piers A and B. It closes overnight. Vegetarian options are
      listed.
    tr: >-
      A ve B iskelelerine giderken gurme burgerler. Geceleri kapalıdır. Vejetaryen seçenekler olduğu
      belirtiliyor.
  outlets:
    - id: vivanda-burger
      zone: piers_a_b
      floor: 2
      nearestGate: C4
      position: { x: -295, y: -175 }
      hours: "07:00-23:00"
      photoKeys: [dining-burger-and-fries, dining-cheeseburger]
