- name: Hafız Mustafa
  description:
    en: A long-established Istanbul confectioner, known for baklava and Turkish delight.
    tr: Baklavası ve lokumuyla tanınan köklü İstanbul şekercisi.
  outlets:
    - id: hafiz-mustafa
      zone: pier_f
      nearestGate: E4
      position: { x: 355, y: -105 }
      hours: "24h"
      featuredRank: 2
      photoKeys: [turkish-baklava-pistachio, turkish-baklava, turkish-lokum, turkish-pastry-tray]

- name: Malatya Pazarı
  description:
    en: A Turkish food shop known for dried fruit, nuts and sweets, on the domestic side.
    tr: İç hatlarda; kuru meyve, kuruyemiş ve şekerlemeleriyle tanınan dükkân.
  outlets:
    - id: malatya-pazari
      zone: domestic
      hours: "24h"
      photoKeys: [turkish-lokum, city-spice-bazaar, turkish-pastry-tray]

- name: Old Bazaar
  description:
    en: >-
      Turkish delight, scarves and gifts in one place, for presents you did not have time to buy in
      the city.
    tr: Şehirde almaya vakit bulamadığınız hediyeler için lokum, şal ve hediyelik eşya bir arada.
  outlets:
    - id: old-bazaar-bosphorus-c2
      zone: bosphorus
      floor: 2
      nearestGate: C2
      position: { x: -190, y: -75 }
      hours: "24h"
      dutyFree: true
      photoKeys: [turkish-coffee-cup, city-spice-bazaar, turkish-lokum]
    - id: old-bazaar-bosphorus-e1
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 155, y: -100 }
      hours: "24h"
      dutyFree: true
      featuredRank: 3
      photoKeys: [city-spice-bazaar, turkish-lokum, turkish-coffee-cup, turkish-pastry-tray]

- name: Paşabahçe
  description:
    en: Turkish glassware in the check-in hall, beside the police station.
    tr: Check-in salonunda, polis merkezinin yanında cam eşya ve hediyelikler.
  outlets:
    - id: pasabahce
      zone: departures_hall
      floor: 2
      photoKeys: [turkish-tea, dining-bar-wine-glasses]
