- name: Adidas
  description:
    en: Trainers and sportswear from the German brand.
    tr: Alman markasından spor ayakkabı ve spor giyim.
  outlets:
    - id: adidas
      zone: bosphorus
      floor: 2
      nearestGate: C3
      position: { x: -245, y: -70 }
      hours: "24h"
      photoKeys: [shop-sneakers, shop-fashion-denim]

- name: Brandy's
  description:
    en: A clothing shop on the way to the F gates.
    tr: F kapılarına giderken bir giyim mağazası.
  outlets:
    - id: brandys
      zone: pier_f
      floor: 2
      nearestGate: E4
      position: { x: 305, y: -115 }
      hours: "24h"
      photoKeys: [shop-fashion-denim, shop-fashion-knitwear-rail]

- name: Brooks Brothers
  description:
    en: Classic American shirts, suits and knitwear.
    tr: Klasik Amerikan tarzında gömlek, takım elbise ve triko.
  outlets:
    - id: brooks-brothers
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 65, y: -15 }
      hours: "24h"
      photoKeys: [shop-fashion-knitwear-rail, shop-fashion-menswear]

- name: Cacharel
  description:
    en: Smart clothing and accessories under the French label.
    tr: Fransız markasının imzasıyla şık giyim ve aksesuar.
  outlets:
    - id: cacharel
      zone: piers_a_b
      floor: 2
      nearestGate: A2
      position: { x: -320, y: -35 }
      hours: "24h"
      photoKeys: [shop-fashion-menswear, shop-fashion-knitwear-rail]

- name: Colin's
  description:
    en: A Turkish label for jeans and casual wear.
    tr: Jean ve günlük giyim sunan Türk markası.
  outlets:
    - id: colins
      zone: piers_a_b
      floor: 2
      nearestGate: C3
      position: { x: -275, y: -40 }
      hours: "24h"
      photoKeys: [shop-fashion-denim, shop-fashion-knitwear-rail]

- name: D'S Damat
  description:
    en: Suits, shirts and casual menswear from the Turkish label.
    tr: Türk markasından takım elbise, gömlek ve günlük erkek giyimi.
  outlets:
    - id: ds-damat
      zone: pier_f
      floor: 2
      nearestGate: E4
      position: { x: 310, y: -65 }
      hours: "24h"
      photoKeys: [shop-fashion-menswear, shop-fashion-knitwear-rail]

- name: Hugo Boss
  description:
    en: Suits, shirts and smart casual wear from the German label.
    tr: Alman markasından takım elbise, gömlek ve şık günlük giyim.
  outlets:
    - id: hugo-boss-bosphorus
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 85, y: -20 }
      hours: "24h"
      photoKeys: [shop-fashion-knitwear-rail, shop-fashion-menswear, shop-fashion-denim]
    - id: hugo-boss-pier-f
      zone: pier_f
      floor: 2
      nearestGate: E4
      position: { x: 280, y: -55 }
      hours: "24h"
      photoKeys: [shop-fashion-denim, shop-fashion-menswear, shop-fashion-knitwear-rail]
    - id: hugo-boss-piers-a-b
      zone: piers_a_b
      floor: 2
      nearestGate: C4
      position: { x: -320, y: -65 }
      hours: "24h"
      photoKeys: [shop-fashion-menswear, shop-fashion-knitwear-rail, shop-fashion-denim]

- name: In Street
  description:
    en: A Turkish chain for trainers and sportswear.
    tr: Spor ayakkabı ve spor giyim sunan Türk mağaza zinciri.
  outlets:
    - id: in-street
      zone: bosphorus
      floor: 2
      nearestGate: E2
      position: { x: 185, y: -25 }
      hours: "24h"
      photoKeys: [shop-sneakers, shop-fashion-denim]

- name: İpekyol
  description:
    en: Women's clothing and accessories from the Turkish label.
    tr: Türk markasından kadın giyim ve aksesuar.
  outlets:
    - id: ipekyol
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 130, y: -50 }
      hours: "24h"
      featuredRank: 7
      photoKeys: [shop-fashion-knitwear-rail, shop-bag-teal]

- name: Lacoste
  description:
    en: Polo shirts, trainers and casual wear from the French brand.
    tr: Fransız markasından polo yaka tişört, spor ayakkabı ve günlük giyim.
  outlets:
    - id: lacoste
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 75, y: -15 }
      hours: "24h"
      photoKeys: [shop-sneakers, shop-fashion-denim, shop-fashion-menswear]

- name: LC Waikiki
  description:
    en: Affordable everyday clothes from the Turkish chain.
    tr: Türk mağaza zincirinden uygun fiyatlı günlük giyim.
  outlets:
    - id: lc-waikiki
      zone: bosphorus
      floor: 2
      nearestGate: C3
      position: { x: -240, y: -60 }
      hours: "24h"
      photoKeys: [shop-fashion-knitwear-rail, shop-fashion-denim]

- name: Levi's
  description:
    en: Jeans, denim jackets and T-shirts from the American brand.
    tr: Amerikan markasından jean, kot ceket ve tişört.
  outlets:
    - id: levis
      zone: piers_a_b
      floor: 2
      nearestGate: C3
      position: { x: -270, y: -45 }
      hours: "24h"
      photoKeys: [shop-fashion-denim, shop-fashion-menswear]

- name: Mavi
  description:
    en: Jeans and casual clothes from the Istanbul denim brand.
    tr: İstanbullu denim markasından jean ve günlük giyim.
  outlets:
    - id: mavi-pier-f
      zone: pier_f
      floor: 2
      nearestGate: E4
      position: { x: 270, y: -85 }
      hours: "24h"
      photoKeys: [shop-fashion-knitwear-rail, shop-fashion-denim]
    - id: mavi-piers-a-b
      zone: piers_a_b
      floor: 2
      nearestGate: C3
      position: { x: -275, y: -35 }
      hours: "24h"
      featuredRank: 8
      photoKeys: [shop-fashion-denim, shop-fashion-knitwear-rail]

- name: Michael Kors
  description:
    en: Handbags, accessories and clothing from the American designer.
    tr: Amerikalı tasarımcıdan çanta, aksesuar ve giyim.
  outlets:
    - id: michael-kors-bosphorus
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 95, y: -30 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-bag-teal, shop-sunglasses, shop-watch-minimal]
    - id: michael-kors-piers-a-b
      zone: piers_a_b
      floor: 2
      nearestGate: C3
      position: { x: -270, y: -55 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-sunglasses, shop-bag-teal, shop-watch-minimal]

- name: Paul & Shark
  description:
    en: Italian knitwear and jackets inspired by sailing.
    tr: Yelkencilikten ilham alan İtalyan trikoları ve montları.
  outlets:
    - id: paul-and-shark
      zone: piers_a_b
      floor: 2
      nearestGate: C3
      position: { x: -270, y: -60 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-fashion-knitwear-rail, shop-fashion-menswear]

- name: Penti
  description:
    en: Hosiery, underwear and nightwear from the Turkish brand.
    tr: Türk markasından çorap, iç giyim ve pijama.
  outlets:
    - id: penti
      zone: pier_f
      floor: 2
      nearestGate: E4
      position: { x: 295, y: -60 }
      hours: "24h"
      photoKeys: [shop-fashion-denim, shop-fashion-knitwear-rail]

- name: Pierre Cardin
  description:
    en: Classic shirts, suits and accessories.
    tr: Klasik çizgide gömlek, takım elbise ve aksesuar.
  outlets:
    - id: pierre-cardin
      zone: piers_a_b
      floor: 2
      nearestGate: A2
      position: { x: -320, y: -45 }
      hours: "24h"
      photoKeys: [shop-fashion-knitwear-rail, shop-fashion-menswear]

- name: Polo Ralph Lauren
  description:
    en: Polo shirts, knitwear and classic American style.
    tr: Polo yaka tişörtler, trikolar ve klasik Amerikan tarzı.
  outlets:
    - id: polo-ralph-lauren
      zone: bosphorus
      floor: 2
      nearestGate: C2
      position: { x: -205, y: -55 }
      hours: "24h"
      photoKeys: [shop-fashion-menswear, shop-fashion-knitwear-rail, shop-fashion-denim]

- name: Rue
  description:
    en: A clothing boutique in the central shopping area.
    tr: Merkezdeki alışveriş alanında bir giyim butiği.
  outlets:
    - id: rue
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 150, y: -20 }
      hours: "24h"
      photoKeys: [shop-fashion-denim, shop-fashion-knitwear-rail]

- name: U.S. Polo Assn.
  description:
    en: Polo shirts and relaxed everyday clothing.
    tr: Polo yaka tişörtler ve rahat günlük giyim.
  outlets:
    - id: us-polo-assn-bosphorus
      zone: bosphorus
      floor: 2
      nearestGate: C1
      position: { x: -115, y: -25 }
      hours: "24h"
      photoKeys: [shop-fashion-knitwear-rail, shop-fashion-denim, shop-fashion-menswear]
    - id: us-polo-assn-pier-f
      zone: pier_f
      floor: 2
      nearestGate: E4
      position: { x: 320, y: -115 }
      hours: "24h"
      photoKeys: [shop-fashion-denim, shop-fashion-knitwear-rail, shop-fashion-menswear]

- name: Vilebrequin
  description:
    en: Swimwear and beachwear from the Saint-Tropez label.
    tr: Saint-Tropez'de doğan markadan mayo ve plaj giyimi.
  outlets:
    - id: vilebrequin
      zone: bosphorus
      floor: 2
      nearestGate: C1
      position: { x: -115, y: -35 }
      hours: "24h"
      photoKeys: [shop-sunglasses, city-bosphorus-shore]
