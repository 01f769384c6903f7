- name: Bi Coffee
  description:
    en: A café for a last coffee before boarding at the A gates.
    tr: A kapılarından uçağa binmeden önce son bir kahve içebileceğiniz kafe.
  outlets:
    - id: bi-coffee
      zone: pier_a
      hours: "24h"
      photoKeys: [dining-cafe-latte-art, dining-cafe-espresso-machine, dining-bakery-croissants]

- name: Bi Coffee & Bi Bar
  description:
    en: A café and bar in one, on the way to the F gates.
    tr: F kapılarına giderken kafe ve bar bir arada.
  outlets:
    - id: bi-coffee-and-bi-bar
      zone: pier_f
      hours: "24h"
      photoKeys: [dining-cafe-espresso-machine, dining-bar-wine-glasses, dining-cafe-latte-art]

- name: Bite
  description:
    en: Waffles and coffee on the departures floor, open to anyone seeing you off.
    tr: Giden yolcu katında, sizi uğurlamaya gelenlerle birlikte waffle ve kahve molası.
  outlets:
    - id: bite
      zone: departures_hall
      floor: 2
      hours: "24h"
      photoKeys: [dining-cafe-counter, dining-cafe-latte-art, dining-patisserie-cakes]

- name: Cafe Yanımda
  description:
    en: A café for a coffee while you wait for a domestic flight. Vegetarian options are listed.
    tr: >-
      İç hat uçuşunuzu beklerken kahve içebileceğiniz bir kafe. Vejetaryen seçenekler olduğu
      belirtiliyor.
  outlets:
    - id: cafe-yanimda
      zone: pier_g
      nearestGate: G4
      hours: "24h"
      photoKeys: [dining-cafe-window, turkish-tea, dining-cafe-latte-art]

- name: Caffè Nero
  description:
    en: >-
      An Italian-style coffee house with espresso drinks, pastries and sandwiches. Vegetarian, vegan
      and gluten-free options are listed; ask staff about allergens.
    tr: >-
      Espresso bazlı içecekler, hamur işleri ve sandviçler sunan İtalyan tarzı kahve zinciri.
      Vejetaryen, vegan ve glütensiz seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: caffe-nero-arrivals-hall
      zone: arrivals_hall
      floor: 0
      position: { x: -90, y: 150 }
      hours: "24h"
      photoKeys: [dining-cafe-latte-art, dining-cafe-espresso-machine, dining-bakery-croissants]
    - id: caffe-nero-landside
      zone: landside
      hours: "24h"
      photoKeys: [dining-bakery-croissants, dining-cafe-latte-art, dining-cafe-espresso-machine]
    - id: caffe-nero-pier-b
      zone: pier_b
      nearestGate: B10
      position: { x: -550, y: -570 }
      hours: "24h"
      photoKeys: [dining-cafe-counter, dining-cafe-latte-art, dining-cafe-espresso-machine]
    - id: caffe-nero-pier-d
      zone: pier_d
      nearestGate: D9
      hours: "24h"
      photoKeys: [dining-cafe-espresso-machine, dining-cafe-latte-art, dining-bakery-croissants]
    - id: caffe-nero-pier-f
      zone: pier_f
      nearestGate: F5
      hours: "24h"
      photoKeys: [dining-bakery-croissants, dining-cafe-latte-art, dining-cafe-espresso-machine]
    - id: caffe-nero-pier-g
      zone: pier_g
      nearestGate: G2
      hours: "24h"
      photoKeys: [dining-cafe-latte-art, dining-cafe-espresso-machine, dining-bakery-croissants]

- name: Carls Cafe
  description:
    en: A coffee stop on the way to the A and B gates.
    tr: A ve B kapılarına giderken bir kahve durağı.
  outlets:
    - id: carls-cafe
      zone: piers_a_b
      hours: "24h"
      photoKeys: [dining-cafe-window, dining-cafe-espresso-machine, dining-cafe-latte-art]

- name: Çay Saati
  description:
    en: >-
      The name means "tea time": a café for a glass of Turkish tea. Vegetarian, vegan and
      gluten-free options are listed; ask staff about allergens.
    tr: >-
      İnce belli bardakta çay molası verebileceğiniz bir kafe. Vejetaryen, vegan ve glütensiz
      seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: cay-saati-bosphorus
      zone: bosphorus
      hours: "24h"
      photoKeys: [turkish-coffee-cup, turkish-tea, turkish-simit]
    - id: cay-saati-domestic
      zone: domestic
      hours: "24h"
      photoKeys: [turkish-tea, turkish-coffee-cup, turkish-simit]
    - id: cay-saati-landside
      zone: landside
      hours: "24h"
      photoKeys: [turkish-simit, turkish-tea, turkish-coffee-cup]
    - id: cay-saati-pier-d
      zone: pier_d
      nearestGate: D3
      hours: "24h"
      photoKeys: [turkish-coffee-cup, turkish-tea, turkish-simit]

- name: Cups & Clouds
  description:
    en: >-
      A coffee house with branches on both sides of security. Vegetarian, vegan and gluten-free
      options are listed; ask staff about allergens.
    tr: >-
      Hem güvenlik öncesinde hem de sonrasında şubeleri olan bir kahveci. Vejetaryen, vegan ve
      glütensiz seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: cups-and-clouds-arrivals-hall
      zone: arrivals_hall
      floor: 0
      position: { x: 20, y: 185 }
      hours: "24h"
      photoKeys: [dining-cafe-counter, dining-cafe-espresso-machine, dining-cafe-latte-art]
    - id: cups-and-clouds-pier-b
      zone: pier_b
      nearestGate: B1
      position: { x: -430, y: -225 }
      hours: "24h"
      photoKeys: [dining-cafe-espresso-machine, dining-cafe-latte-art, dining-cafe-counter]
    - id: cups-and-clouds-pier-f-e4
      zone: pier_f
      floor: 2
      nearestGate: E4
      position: { x: 310, y: -85 }
      hours: "24h"
      photoKeys: [dining-cafe-latte-art, dining-cafe-espresso-machine, dining-cafe-counter]
    - id: cups-and-clouds-pier-f-f7
      zone: pier_f
      nearestGate: F7
      position: { x: 485, y: -470 }
      hours: "24h"
      photoKeys: [dining-cafe-window, dining-cafe-espresso-machine, dining-cafe-latte-art]
    - id: cups-and-clouds-pier-g
      zone: pier_g
      nearestGate: G6
      hours: "24h"
      photoKeys: [dining-cafe-espresso-machine, dining-cafe-latte-art, dining-cafe-counter]
    - id: cups-and-clouds-plaza
      zone: plaza
      hours: "24h"
      photoKeys: [dining-cafe-latte-art, dining-cafe-espresso-machine, dining-cafe-counter]

- name: Eat & Joy
  description:
    en: >-
      A café on the departures floor, handy while you wait for check-in to open. Vegetarian options
      are listed.
    tr: >-
      Giden yolcu katında, kontuarların açılmasını beklerken oturabileceğiniz bir kafe. Vejetaryen
      seçenekler olduğu belirtiliyor.
  outlets:
    - id: eat-and-joy
      zone: departures_hall
      floor: 2
      hours: "24h"
      photoKeys: [dining-cafe-counter, dining-bakery-croissants, dining-cafe-latte-art]

- name: Enva
  description:
    en: A café with a focus on lighter, healthy food. Vegetarian and vegan options are listed.
    tr: >-
      Hafif ve sağlıklı yiyeceklere ağırlık veren bir kafe. Vejetaryen ve vegan seçenekler olduğu
      belirtiliyor.
  outlets:
    - id: enva-departures-hall
      zone: departures_hall
      floor: 2
      hours: "24h"
      photoKeys: [turkish-breakfast, dining-cafe-window, dining-cafe-latte-art]
    - id: enva-piers-a-b
      zone: piers_a_b
      hours: "24h"
      photoKeys: [dining-cafe-window, turkish-breakfast, dining-cafe-latte-art]

- name: HighBorn Coffee
  description:
    en: Coffee in the domestic food court, after security.
    tr: Güvenlikten sonra, iç hatlar yemek alanında kahve molası.
  outlets:
    - id: highborn-coffee
      zone: domestic
      hours: "24h"
      photoKeys: [dining-cafe-espresso-machine, dining-cafe-latte-art, turkish-coffee-cezve]

- name: Loba Coffee
  description:
    en: A coffee shop for domestic passengers, after security.
    tr: İç hat yolcuları için güvenlikten sonra bir kahve durağı.
  outlets:
    - id: loba-coffee
      zone: domestic
      hours: "24h"
      photoKeys: [dining-cafe-latte-art, dining-cafe-espresso-machine, dining-cafe-counter]

- name: Mood Up
  description:
    en: >-
      A café for coffee and a healthy bite before your flight. Vegetarian, vegan and gluten-free
      options are listed; ask staff about allergens.
    tr: >-
      Uçuştan önce kahve ve sağlıklı atıştırmalıklar için bir kafe. Vejetaryen, vegan ve glütensiz
      seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: mood-up-pier-f
      zone: pier_f
      hours: "24h"
      photoKeys: [dining-cafe-counter, dining-cafe-window, turkish-breakfast]
    - id: mood-up-piers-a-b
      zone: piers_a_b
      floor: 2
      nearestGate: C4
      position: { x: -285, y: -60 }
      hours: "24h"
      photoKeys: [dining-cafe-window, dining-cafe-counter, turkish-breakfast]

- name: Mvnch
  description:
    en: A café for a coffee and a quick bite. Vegetarian options are listed.
    tr: >-
      Kahve içip hızlıca bir şeyler atıştırabileceğiniz bir kafe. Vejetaryen seçenekler olduğu
      belirtiliyor.
  outlets:
    - id: mvnch-bosphorus
      zone: bosphorus
      floor: 2
      nearestGate: C1
      position: { x: -135, y: -70 }
      hours: "24h"
      photoKeys: [dining-cafe-espresso-machine, dining-bakery-croissants, dining-cafe-latte-art]
    - id: mvnch-departures-hall
      zone: departures_hall
      floor: 2
      position: { x: 40, y: 85 }
      hours: "24h"
      photoKeys: [dining-bakery-croissants, dining-cafe-espresso-machine, dining-cafe-latte-art]
    - id: mvnch-pier-f
      zone: pier_f
      floor: 2
      nearestGate: E1
      position: { x: 130, y: -85 }
      hours: "24h"
      photoKeys: [dining-cafe-latte-art, dining-bakery-croissants, dining-cafe-espresso-machine]

- name: Rey Food & Drink
  description:
    en: A café with an organic focus, close to the A gates.
    tr: A kapılarının yakınında, organik ürünlere ağırlık veren bir kafe.
  outlets:
    - id: rey-food-and-drink
      zone: pier_a
      hours: "24h"
      photoKeys: [dining-cafe-window, dining-bakery-breads, dining-cafe-latte-art]

- name: Rey Organic
  description:
    en: >-
      Organic café food and drinks, close to the D gates. Vegetarian, vegan and gluten-free options
      are listed; ask staff about allergens.
    tr: >-
      D kapılarının yakınında organik yiyecek ve içecekler sunan bir kafe. Vejetaryen, vegan ve
      glütensiz seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: rey-organic
      zone: pier_d
      hours: "24h"
      photoKeys: [turkish-breakfast, dining-cafe-window, dining-cafe-espresso-machine]

- name: Starbucks
  description:
    en: >-
      Hot and iced coffee, cakes and sandwiches to have here or take to the gate. Vegan and
      gluten-free options are listed; ask staff about allergens.
    tr: >-
      Oturarak tadabileceğiniz ya da kapıya götürebileceğiniz sıcak ve soğuk kahveler, kekler ve
      sandviçler. Vegan ve glütensiz seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: starbucks-domestic
      zone: domestic
      hours: "24h"
      photoKeys: [dining-cafe-espresso-machine, dining-cafe-latte-art, dining-bakery-croissants]
    - id: starbucks-pier-b
      zone: pier_b
      nearestGate: C4
      position: { x: -345, y: -125 }
      hours: "24h"
      photoKeys: [dining-bakery-croissants, dining-cafe-latte-art, dining-cafe-espresso-machine]
    - id: starbucks-pier-d
      zone: pier_d
      nearestGate: D6
      hours: "24h"
      photoKeys: [dining-cafe-latte-art, dining-cafe-espresso-machine, dining-bakery-croissants]
    - id: starbucks-pier-f
      zone: pier_f
      nearestGate: E4
      position: { x: 350, y: -135 }
      hours: "24h"
      photoKeys: [dining-cafe-espresso-machine, dining-cafe-latte-art, dining-bakery-croissants]

- name: The House Cafe
  description:
    en: >-
      A branch of the Istanbul café chain, with healthy dishes on the menu. Vegetarian, vegan and
      gluten-free options are listed; ask staff about allergens.
    tr: >-
      İstanbullu kafe zincirinin, menüsünde sağlıklı yemeklere de yer veren şubesi. Vejetaryen,
      vegan ve glütensiz seçenekler olduğu belirtiliyor; alerjenleri çalışanlara sorun.
  outlets:
    - id: the-house-cafe
      zone: pier_f
      floor: 2
      nearestGate: E3
      position: { x: 260, y: -140 }
      hours: "24h"
      photoKeys: [turkish-breakfast, dining-cafe-window, dining-cafe-latte-art]

- name: TRT World Cafe
  description:
    en: A café named after the Turkish news channel, in the middle of the shopping area.
    tr: Alışveriş alanının ortasında, haber kanalının adını taşıyan kafe.
  outlets:
    - id: trt-world-cafe
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 80, y: -45 }
      hours: "24h"
      photoKeys: [turkish-coffee-cezve, turkish-coffee-cup, lounge-atrium-seating]
