- name:
    en: Unifree electronics shop
    tr: Unifree elektronik mağazası
  description:
    en: >-
      Duty-free phones and electronics for passengers arriving from abroad. It cannot be reached in
      transit, and its sign may show a different name.
    tr: >-
      Yurt dışından gelen yolcular için gümrüksüz telefon ve elektronik. Transit alandan ulaşılamaz;
      tabelasında farklı bir ad yazabilir.
  outlets:
    - id: unifree-electronics-shop
      zone: international_arrivals
      dutyFree: true
      photoKeys: [shop-electronics-headphones, airport-international-departures-hall]
