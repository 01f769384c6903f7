- name: LEGO
  description:
    en: Building sets for children and grown-up fans.
    tr: Çocuklar ve yetişkin meraklılar için yapım setleri.
  outlets:
    - id: lego-bosphorus-c1
      zone: bosphorus
      floor: 2
      nearestGate: C1
      position: { x: -185, y: -55 }
      hours: "24h"
      photoKeys: [shop-toys, shop-toys-teddy-bear]
    - id: lego-bosphorus-e1
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 155, y: -30 }
      hours: "24h"
      photoKeys: [shop-toys-teddy-bear, shop-toys]
