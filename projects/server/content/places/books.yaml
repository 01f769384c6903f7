- name: D&R
  description:
    en: A Turkish bookshop chain, for a book or magazine to read on the flight.
    tr: Uçakta okuyacak kitap ya da dergi bulabileceğiniz kitabevi zinciri.
  outlets:
    - id: d-and-r-bosphorus-c1
      zone: bosphorus
      floor: 2
      nearestGate: C1
      position: { x: -25, y: -35 }
      hours: "24h"
      featuredRank: 6
      photoKeys: [shop-books-shelves, shop-books-table]
    - id: d-and-r-bosphorus-c1-2
      zone: bosphorus
      floor: 2
      nearestGate: C1
      position: { x: -180, y: -25 }
      hours: "24h"
      photoKeys: [shop-books-table, shop-books-shelves]
    - id: d-and-r-bosphorus-c1-3
      zone: bosphorus
      floor: 2
      nearestGate: C1
      position: { x: -120, y: -15 }
      hours: "24h"
      photoKeys: [shop-books-shelves, shop-books-table]
    - id: d-and-r-bosphorus-e1
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 30, y: -35 }
      hours: "24h"
      photoKeys: [shop-books-table, shop-books-shelves]
    - id: d-and-r-pier-f
      zone: pier_f
      floor: 2
      nearestGate: E4
      position: { x: 330, y: -90 }
      hours: "24h"
      photoKeys: [shop-books-shelves, shop-books-table]
    - id: d-and-r-piers-a-b
      zone: piers_a_b
      floor: 2
      nearestGate: C4
      position: { x: -320, y: -75 }
      hours: "24h"
      photoKeys: [shop-books-table, shop-books-shelves]
