- name: Atasay
  description:
    en: A Turkish jeweller known for gold and diamond pieces.
    tr: Altın ve pırlanta takılarıyla tanınan Türk mücevher markası.
  outlets:
    - id: atasay-bosphorus
      zone: bosphorus
      floor: 2
      nearestGate: C1
      position: { x: -85, y: -40 }
      hours: "24h"
      featuredRank: 4
      photoKeys: [shop-jewellery, shop-watch-minimal]
    - id: atasay-pier-f
      zone: pier_f
      floor: 2
      nearestGate: E4
      position: { x: 280, y: -85 }
      hours: "24h"
      photoKeys: [shop-watch-minimal, shop-jewellery]

- name: Bulgari
  description:
    en: The Roman jeweller, also known for watches and fragrance.
    tr: Saatleri ve parfümleriyle de tanınan Romalı mücevher evi.
  outlets:
    - id: bulgari
      zone: international
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-perfume-amber, shop-jewellery, shop-watch-minimal]

- name: Cartier
  description:
    en: Fine jewellery and watches from the Paris house.
    tr: Parisli mücevher evinden takılar ve saatler.
  outlets:
    - id: cartier
      zone: bosphorus
      floor: 2
      nearestGate: C1
      position: { x: -90, y: -55 }
      hours: "24h"
      photoKeys: [shop-jewellery, shop-watch-minimal]

- name: Luxury Timepieces
  description:
    en: A duty-free boutique for high-end watches.
    tr: Lüks saatler sunan duty free butiği.
  outlets:
    - id: luxury-timepieces
      zone: bosphorus
      floor: 2
      nearestGate: C1
      position: { x: -70, y: -30 }
      hours: "24h"
      dutyFree: true
      photoKeys: [lounge-reception, shop-watch-minimal]

- name: Omega
  description:
    en: Swiss luxury watches, a short walk from passport control.
    tr: Pasaport kontrolüne birkaç adım mesafede lüks İsviçre saatleri.
  outlets:
    - id: omega
      zone: bosphorus
      floor: 2
      nearestGate: C1
      position: { x: -100, y: -55 }
      hours: "24h"
      photoKeys: [shop-watch-minimal, lounge-reception]

- name: Pandora
  description:
    en: Charm bracelets, rings and necklaces from the Danish jeweller.
    tr: Danimarkalı takı markasından charm bileklikler, yüzükler ve kolyeler.
  outlets:
    - id: pandora
      zone: piers_a_b
      floor: 2
      nearestGate: C4
      position: { x: -290, y: -65 }
      hours: "24h"
      photoKeys: [shop-jewellery, airport-international-departures-hall]

- name: Saat&Saat
  description:
    en: A Turkish retailer with watches from many brands.
    tr: Pek çok markanın saatlerini bir arada sunan Türk mağaza zinciri.
  outlets:
    - id: saat-and-saat
      zone: bosphorus
      floor: 2
      nearestGate: C1
      position: { x: -55, y: -30 }
      hours: "24h"
      photoKeys: [shop-watch-minimal, shop-jewellery]

- name: Swatch
  description:
    en: Colourful Swiss watches for everyday wear.
    tr: Her gün takılabilecek renkli İsviçre saatleri.
  outlets:
    - id: swatch
      zone: pier_f
      floor: 2
      nearestGate: E4
      position: { x: 285, y: -55 }
      hours: "24h"
      photoKeys: [airport-international-departures-hall, shop-watch-minimal]

- name: Tissot
  description:
    en: Classic and sports watches from the Swiss maker.
    tr: İsviçreli üreticiden klasik ve spor saatler.
  outlets:
    - id: tissot
      zone: bosphorus
      floor: 2
      nearestGate: C1
      position: { x: -60, y: -50 }
      hours: "24h"
      photoKeys: [shop-watch-minimal, airport-international-departures-hall]

- name: Zen Pırlanta
  description:
    en: Diamond rings, necklaces and earrings from a Turkish jeweller.
    tr: Türk mücevher markasından pırlanta yüzük, kolye ve küpeler.
  outlets:
    - id: zen-pirlanta
      zone: bosphorus
      floor: 2
      nearestGate: C1
      position: { x: -45, y: -45 }
      hours: "24h"
      photoKeys: [shop-jewellery, lounge-reception]
