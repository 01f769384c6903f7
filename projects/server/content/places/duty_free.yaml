- name: Unifree Duty Free
  description:
    en: >-
      The airport's main duty-free retailer, for perfume, cosmetics, drinks and confectionery. Check
      your customs allowance before you buy.
    tr: >-
      Parfüm, kozmetik, içecek ve şekerleme için havalimanının ana duty free mağazası. Alışverişten
      önce gümrük limitinizi kontrol edin.
  outlets:
    - id: unifree-duty-free-bosphorus-d1
      zone: bosphorus
      floor: 2
      nearestGate: D1
      position: { x: -35, y: -150 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-perfume-bottles, shop-perfume-amber, shop-cosmetics]
    - id: unifree-duty-free-bosphorus-d2
      zone: bosphorus
      floor: 2
      nearestGate: D2
      position: { x: 30, y: -150 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-cosmetics, shop-perfume-amber, shop-perfume-bottles]
    - id: unifree-duty-free-bosphorus-e1
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 85, y: -85 }
      hours: "24h"
      dutyFree: true
      featuredRank: 1
      photoKeys: [shop-perfume-amber, shop-perfume-bottles, shop-cosmetics, shop-chocolates]
    - id: unifree-duty-free-bosphorus-e3
      zone: bosphorus
      floor: 2
      nearestGate: E3
      position: { x: 220, y: -40 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-chocolates, shop-perfume-amber, shop-perfume-bottles]
    - id: unifree-duty-free-international-arrivals
      zone: international_arrivals
      dutyFree: true
      photoKeys: [shop-perfume-bottles, shop-perfume-amber, shop-cosmetics]
    - id: unifree-duty-free-pier-b-b3
      zone: pier_b
      nearestGate: B3
      position: { x: -475, y: -300 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-perfume-amber, shop-perfume-bottles, shop-cosmetics]
    - id: unifree-duty-free-pier-b-b8
      zone: pier_b
      nearestGate: B8
      position: { x: -515, y: -475 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-cosmetics, shop-perfume-amber, shop-perfume-bottles]
    - id: unifree-duty-free-pier-f
      zone: pier_f
      nearestGate: F4
      position: { x: 435, y: -290 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-perfume-bottles, shop-perfume-amber, shop-cosmetics]
