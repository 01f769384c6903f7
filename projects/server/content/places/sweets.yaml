- name: Chocnette
  description:
    en: Chocolate and confectionery on the way to the F gates.
    tr: F kapılarına giderken çikolata ve şekerleme çeşitleri.
  outlets:
    - id: chocnette
      zone: pier_f
      hours: "24h"
      photoKeys: [shop-chocolates, dining-patisserie-cakes]

- name: Godiva
  description:
    en: Chocolates from the house founded in Brussels, as a treat or a gift.
    tr: Brüksel'de doğan markadan, kendinize ya da sevdiklerinize çikolatalar.
  outlets:
    - id: godiva
      zone: piers_a_b
      hours: "24h"
      photoKeys: [dining-patisserie-cakes, shop-chocolates]

- name: Max Brenner
  description:
    en: A chocolate café on the arrivals side, in the metro area.
    tr: Gelen yolcu tarafında, metro bölgesinde bir çikolata kafesi.
  outlets:
    - id: max-brenner
      zone: landside
      hours: "24h"
      photoKeys: [shop-chocolates, dining-patisserie-cakes, dining-cafe-latte-art]

- name: Pierre Hermé
  description:
    en: >-
      French pastries from the Paris house famous for its macarons. Vegan and gluten-free options
      are listed; ask staff about allergens.
    tr: >-
      Makaronlarıyla ünlü Parisli pastaneden Fransız tatlıları. Vegan ve glütensiz seçenekler olduğu
      belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: pierre-herme
      zone: pier_f
      floor: 2
      nearestGate: E2
      position: { x: 170, y: -135 }
      hours: "24h"
      photoKeys: [dining-patisserie-cakes, shop-chocolates, dining-bakery-croissants]

- name: Refresh
  description:
    en: >-
      Turkish and Italian ice cream on the way to the A and B gates. Vegetarian, vegan and
      gluten-free options are listed; ask staff about allergens.
    tr: >-
      A ve B kapılarına giderken Türk ve İtalyan usulü dondurma. Vejetaryen, vegan ve glütensiz
      seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: refresh
      zone: piers_a_b
      floor: 2
      nearestGate: C1
      position: { x: -170, y: -10 }
      hours: "24h"
      photoKeys: [dining-cafe-counter, dining-patisserie-cakes]
