- name: XpresSpa
  description:
    en: An airport spa for a massage between flights.
    tr: İki uçuş arasında masaj yaptırabileceğiniz bir spa.
  outlets:
    - id: xpresspa
      zone: pier_f
      nearestGate: F7
      position: { x: 485, y: -445 }
      photoKeys: [shop-perfume-amber, lounge-reception]
