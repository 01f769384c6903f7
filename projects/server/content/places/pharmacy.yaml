- name:
    en: International Pharmacy
    tr: International Eczanesi
  description:
    en: >-
      Recent maps show this pharmacy on the way to pier F. If you cannot find it, an information
      desk can arrange a delivery of medicine.
    tr: >-
      Bu eczane güncel haritalarda F iskelesi yolunda görünüyor. Bulamazsanız danışma, ilacınızın
      getirilmesini sağlayabilir.
  outlets:
    - id: international-pharmacy
      zone: pier_f
      nearestGate: E4
      position: { x: 335, y: -140 }
      photoKeys: [shop-pharmacy, shop-perfume-amber]

- name:
    en: Istanbul Airport Pharmacy
    tr: İstanbul Airport Eczanesi
  description:
    en: A pharmacy in the public part of the terminal; no boarding pass is needed.
    tr: Terminalin herkese açık bölümünde bir eczane; biniş kartı gerekmez.
  outlets:
    - id: istanbul-airport-pharmacy
      zone: arrivals_hall
      floor: 0
      position: { x: -5, y: 195 }
      photoKeys: [shop-perfume-amber, shop-pharmacy]

- name:
    en: Melike Sultan Pharmacy
    tr: Melike Sultan Eczanesi
  description:
    en: >-
      Look for the Eczane sign. The branches after passport control appear on recent maps but not in
      older airport guidance, so buy essential medicines beforehand.
    tr: >-
      Eczane tabelalarını izleyin. Pasaport kontrolünden sonraki şubeler güncel haritalarda
      görünüyor, ancak havalimanının daha eski bilgilerinde yer almıyor; mutlaka gereken ilaçları
      önceden alın.
  outlets:
    - id: melike-sultan-pharmacy-bosphorus
      zone: bosphorus
      nearestGate: C1
      position: { x: -85, y: -20 }
      photoKeys: [shop-pharmacy, shop-perfume-amber]
    - id: melike-sultan-pharmacy-departures-hall
      zone: departures_hall
      floor: 2
      position: { x: -155, y: 30 }
      photoKeys: [shop-perfume-amber, shop-pharmacy]
    - id: melike-sultan-pharmacy-pier-f
      zone: pier_f
      nearestGate: E4
      position: { x: 290, y: -95 }
      photoKeys: [shop-pharmacy, shop-perfume-amber]

- name:
    en: Pharmacy
    tr: Eczane
  description:
    en: One of two pharmacies in the check-in hall. Ask at an information desk for the nearer one.
    tr: Check-in salonundaki iki eczaneden biri. Size yakın olanı danışmaya sorabilirsiniz.
  outlets:
    - id: pharmacy-departures-hall
      zone: departures_hall
      floor: 2
      photoKeys: [shop-perfume-amber, shop-pharmacy]

- name:
    en: Wellness Port Pharmacy
    tr: Wellness Port Eczanesi
  description:
    en: >-
      Recent maps show this pharmacy near the E gates. If you cannot find it, an information desk
      can arrange a delivery of medicine.
    tr: >-
      Bu eczane güncel haritalarda E kapılarının yakınında görünüyor. Bulamazsanız danışma,
      ilacınızın getirilmesini sağlayabilir.
  outlets:
    - id: wellness-port-pharmacy
      zone: gates_e
      nearestGate: E2
      position: { x: 175, y: -130 }
      photoKeys: [shop-pharmacy, shop-perfume-amber]
