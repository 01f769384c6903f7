- name: Backhaus
  description:
    en: >-
      German-style breads and pastries among the domestic gates. Vegan and gluten-free options are
      listed; ask staff about allergens.
    tr: >-
      İç hat kapılarının arasında Alman usulü ekmekler ve hamur işleri. Vegan ve glütensiz
      seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: backhaus
      zone: pier_g
      nearestGate: G4
      hours: "24h"
      photoKeys: [dining-bakery-breads, dining-bakery-croissants, dining-patisserie-cakes]

- name: Deli Aux Pain
  description:
    en: A bakery and café on the way to the A and B gates. Vegetarian options are listed.
    tr: >-
      A ve B kapılarına giderken fırın ürünleri ve kahve. Vejetaryen seçenekler olduğu belirtiliyor.
  outlets:
    - id: deli-aux-pain
      zone: piers_a_b
      hours: "24h"
      photoKeys: [dining-bakery-croissants, dining-bakery-breads, dining-cafe-latte-art]

- name: Simit Sarayı
  description:
    en: >-
      A Turkish bakery chain for simit, the sesame-crusted bread ring, with savoury pastries and
      tea. Vegan and gluten-free options are listed; ask staff about allergens.
    tr: >-
      Bol susamlı simidi, tuzlu hamur işleri ve çayıyla tanınan fırın zinciri. Vegan ve glütensiz
      seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: simit-sarayi-arrivals-hall
      zone: arrivals_hall
      floor: 0
      position: { x: -25, y: 180 }
      hours: "24h"
      photoKeys: [turkish-simit, turkish-tea, dining-bakery-breads]
    - id: simit-sarayi-arrivals-hall-2
      zone: arrivals_hall
      floor: 0
      hours: "24h"
      photoKeys: [turkish-breakfast, turkish-simit, turkish-tea]
    - id: simit-sarayi-domestic
      zone: domestic
      hours: "24h"
      photoKeys: [turkish-tea, turkish-simit, dining-bakery-breads]
    - id: simit-sarayi-pier-a
      zone: pier_a
      nearestGate: A7
      position: { x: -500, y: 305 }
      hours: "24h"
      photoKeys: [turkish-simit, turkish-tea, dining-bakery-breads]
    - id: simit-sarayi-pier-b
      zone: pier_b
      nearestGate: B10
      position: { x: -510, y: -550 }
      hours: "24h"
      photoKeys: [dining-bakery-breads, turkish-simit, turkish-tea]
    - id: simit-sarayi-pier-f-e1
      zone: pier_f
      floor: 2
      nearestGate: E1
      position: { x: 145, y: -40 }
      hours: "24h"
      photoKeys: [turkish-breakfast, turkish-simit, turkish-tea]
    - id: simit-sarayi-pier-f-f13
      zone: pier_f
      nearestGate: F13
      hours: "24h"
      photoKeys: [turkish-tea, turkish-simit, dining-bakery-breads]
    - id: simit-sarayi-pier-g
      zone: pier_g
      nearestGate: G9
      position: { x: 510, y: 305 }
      hours: "24h"
      photoKeys: [turkish-simit, turkish-tea, dining-bakery-breads]
    - id: simit-sarayi-piers-a-b
      zone: piers_a_b
      floor: 2
      nearestGate: C4
      position: { x: -285, y: -80 }
      hours: "24h"
      photoKeys: [dining-bakery-breads, turkish-simit, turkish-tea]
    - id: simit-sarayi-plaza
      zone: plaza
      hours: "24h"
      photoKeys: [turkish-tea, turkish-simit, dining-bakery-breads]

- name: Via Bakery
  description:
    en: Baked goods and coffee among the domestic gates.
    tr: İç hat kapılarının arasında fırın ürünleri ve kahve.
  outlets:
    - id: via-bakery
      zone: pier_g
      nearestGate: G3
      hours: "24h"
      photoKeys: [dining-bakery-croissants, dining-bakery-breads, turkish-simit]
