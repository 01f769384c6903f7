- name: ECCO
  description:
    en: Comfortable leather shoes from the Danish maker.
    tr: Danimarkalı üreticiden rahat deri ayakkabılar.
  outlets:
    - id: ecco-bosphorus
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 160, y: -20 }
      hours: "24h"
      photoKeys: [shop-sneakers, shop-fashion-menswear]
    - id: ecco-piers-a-b
      zone: piers_a_b
      floor: 2
      nearestGate: A2
      position: { x: -320, y: -55 }
      hours: "24h"
      photoKeys: [shop-fashion-menswear, shop-sneakers]

- name: Ray-Ban
  description:
    en: Sunglasses from the maker of the Aviator and the Wayfarer.
    tr: Aviator ve Wayfarer modelleriyle tanınan markanın güneş gözlükleri.
  outlets:
    - id: ray-ban
      zone: pier_f
      floor: 2
      nearestGate: E4
      position: { x: 290, y: -100 }
      hours: "24h"
      photoKeys: [shop-sunglasses, city-bosphorus-shore]

- name: Samsonite
  description:
    en: >-
      Suitcases, cabin bags and travel accessories. Check your airline's cabin allowance before
      adding a bag.
    tr: >-
      Valiz, kabin çantası ve seyahat aksesuarları. Yeni bir çanta almadan önce kabin bagajı
      hakkınızı kontrol edin.
  outlets:
    - id: samsonite-pier-f
      zone: pier_f
      floor: 2
      nearestGate: E4
      position: { x: 330, y: -100 }
      hours: "24h"
      photoKeys:
        [aviation-wing-at-dusk, aviation-sunset-takeoff, airport-international-departures-hall]
    - id: samsonite-piers-a-b
      zone: piers_a_b
      floor: 2
      nearestGate: C3
      position: { x: -270, y: -50 }
      hours: "24h"
      photoKeys:
        [aviation-sunset-takeoff, aviation-wing-at-dusk, airport-international-departures-hall]

- name: Sunglass Hut
  description:
    en: Sunglasses from a range of designer and sports brands.
    tr: Farklı moda ve spor markalarından güneş gözlükleri.
  outlets:
    - id: sunglass-hut
      zone: piers_a_b
      floor: 2
      nearestGate: C3
      position: { x: -260, y: -60 }
      hours: "24h"
      photoKeys: [shop-sunglasses, city-bosphorus-shore]

- name: Tamer Tanca
  description:
    en: Leather shoes and bags from a Turkish brand.
    tr: Türk markasından deri ayakkabı ve çanta.
  outlets:
    - id: tamer-tanca
      zone: pier_f
      floor: 2
      nearestGate: E4
      position: { x: 305, y: -60 }
      hours: "24h"
      photoKeys: [shop-fashion-menswear, shop-bag-teal]
