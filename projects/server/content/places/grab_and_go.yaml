- name: Seferi
  description:
    en: >-
      Snacks and drinks to take with you, at the start of the domestic pier. Vegetarian and
      gluten-free options are listed; ask staff about allergens.
    tr: >-
      İç hatlar iskelesinin başında, yanınıza alabileceğiniz atıştırmalık ve içecekler. Vejetaryen
      ve glütensiz seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: seferi
      zone: pier_g
      nearestGate: G1
      hours: "24h"
      photoKeys: [turkish-simit, dining-bakery-croissants]

- name: Via Fıçı
  description:
    en: Baked goods and coffee at the far end of pier D. Vegetarian options are listed.
    tr: D iskelesinin sonunda fırın ürünleri ve kahve. Vejetaryen seçenekler olduğu belirtiliyor.
  outlets:
    - id: via-fici
      zone: pier_d
      nearestGate: D16
      hours: "24h"
      photoKeys: [dining-bakery-breads, dining-bakery-croissants, dining-cafe-espresso-machine]

- name: Via Kiosk
  description:
    en: A kiosk for snacks and drinks to take to the gate.
    tr: Kapıya giderken atıştırmalık ve içecek alabileceğiniz büfe.
  outlets:
    - id: via-kiosk-domestic
      zone: domestic
      hours: "24h"
      photoKeys: [shop-chocolates, dining-bakery-croissants, turkish-simit]
    - id: via-kiosk-gates-c
      zone: gates_c
      nearestGate: C1
      hours: "24h"
      photoKeys: [dining-cafe-espresso-machine, dining-bakery-croissants, turkish-simit]
    - id: via-kiosk-pier-a
      zone: pier_a
      nearestGate: A11
      hours: "24h"
      photoKeys: [dining-bakery-croissants, turkish-simit, shop-chocolates]
    - id: via-kiosk-pier-b
      zone: pier_b
      nearestGate: B18
      hours: "24h"
      photoKeys: [turkish-simit, dining-bakery-croissants, shop-chocolates]
    - id: via-kiosk-pier-f
      zone: pier_f
      nearestGate: F6
      hours: "24h"
      photoKeys: [shop-chocolates, dining-bakery-croissants, turkish-simit]
