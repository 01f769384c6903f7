- name: Bottega Veneta
  description:
    en: The Italian house known for woven leather bags and accessories.
    tr: Örgü deri çantaları ve aksesuarlarıyla tanınan İtalyan modaevi.
  outlets:
    - id: bottega-veneta
      zone: bosphorus
      hours: "24h"
      dutyFree: true
      featuredRank: 5
      photoKeys: [shop-bag-woven-leather, shop-fashion-knitwear-rail]

- name: Canada Goose
  description:
    en: Canadian parkas and jackets made for cold weather.
    tr: Soğuk havalar için üretilen Kanada parkaları ve montları.
  outlets:
    - id: canada-goose
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 105, y: -55 }
      hours: "24h"
      photoKeys: [shop-fashion-knitwear-rail, shop-fashion-menswear]

- name: Celine
  description:
    en: Understated bags, accessories and fashion from Paris.
    tr: Paris'ten yalın çizgili çanta, aksesuar ve giyim.
  outlets:
    - id: celine
      zone: bosphorus
      floor: 2
      nearestGate: D1
      position: { x: -10, y: -115 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-sunglasses, shop-bag-teal, shop-fashion-knitwear-rail]

- name: Dior
  description:
    en: Fashion, bags and accessories from the Paris couture house.
    tr: Parisli haute couture evinden giyim, çanta ve aksesuar.
  outlets:
    - id: dior
      zone: bosphorus
      floor: 2
      nearestGate: D1
      position: { x: -20, y: -105 }
      hours: "24h"
      photoKeys: [shop-perfume-bottles, shop-bag-teal, shop-sunglasses]

- name: Emporio Armani
  description:
    en: Contemporary clothing and accessories from the Milan designer label.
    tr: Milanolu tasarım markasından modern giyim ve aksesuar.
  outlets:
    - id: emporio-armani
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 95, y: -45 }
      hours: "24h"
      photoKeys: [shop-sunglasses, shop-fashion-menswear, shop-fashion-denim]

- name: Fendi
  description:
    en: The Roman house known for its handbags and accessories.
    tr: Çantaları ve aksesuarlarıyla tanınan Romalı modaevi.
  outlets:
    - id: fendi
      zone: bosphorus
      floor: 2
      nearestGate: D2
      position: { x: 15, y: -110 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-fashion-knitwear-rail, shop-bag-teal, shop-sunglasses]

- name: Gucci
  description:
    en: Bags, shoes and fashion from the Florentine house.
    tr: Floransalı modaevinden çanta, ayakkabı ve giyim.
  outlets:
    - id: gucci
      zone: bosphorus
      floor: 2
      nearestGate: D2
      position: { x: 10, y: -115 }
      hours: "24h"
      photoKeys: [shop-bag-teal, shop-sunglasses, shop-fashion-knitwear-rail]

- name: Hermès
  description:
    en: The Paris house known for silk scarves, leather goods and fragrance.
    tr: İpek eşarpları, deri ürünleri ve parfümleriyle tanınan Parisli modaevi.
  outlets:
    - id: hermes
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 40, y: -75 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-perfume-amber, shop-bag-teal]

- name: Loro Piana
  description:
    en: Italian clothing in cashmere and fine wool.
    tr: Kaşmir ve ince yünden İtalyan giyim ürünleri.
  outlets:
    - id: loro-piana
      zone: bosphorus
      floor: 2
      nearestGate: D2
      position: { x: 0, y: -120 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-fashion-knitwear-rail, shop-fashion-menswear]

- name: Louis Vuitton
  description:
    en: The French house known for luggage, handbags and leather goods.
    tr: Valizleri, çantaları ve deri ürünleriyle tanınan Fransız modaevi.
  outlets:
    - id: louis-vuitton
      zone: bosphorus
      floor: 2
      nearestGate: D1
      position: { x: -30, y: -85 }
      hours: "24h"
      photoKeys: [shop-bag-teal, shop-fashion-knitwear-rail, shop-perfume-bottles]

- name: Moncler
  description:
    en: Luxury outerwear, best known for quilted down jackets.
    tr: Kaz tüyü montlarıyla tanınan lüks dış giyim markası.
  outlets:
    - id: moncler
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 95, y: -55 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-fashion-menswear, shop-fashion-knitwear-rail]

- name: Off-White
  description:
    en: Designer streetwear, trainers and accessories.
    tr: Sokak modasından tasarım giyim, spor ayakkabı ve aksesuar.
  outlets:
    - id: off-white
      zone: bosphorus
      floor: 2
      nearestGate: D2
      position: { x: 0, y: -75 }
      hours: "24h"
      photoKeys: [shop-sneakers, shop-fashion-denim]

- name: Prada
  description:
    en: Leather goods, accessories and fashion from Milan.
    tr: Milano'dan deri ürünler, aksesuar ve giyim.
  outlets:
    - id: prada
      zone: bosphorus
      floor: 2
      nearestGate: D2
      position: { x: 25, y: -100 }
      hours: "24h"
      photoKeys: [shop-sunglasses, shop-bag-teal, shop-fashion-knitwear-rail]

- name: Saint Laurent
  description:
    en: Parisian fashion, handbags and accessories.
    tr: Paris çizgisinde giyim, çanta ve aksesuar.
  outlets:
    - id: saint-laurent
      zone: bosphorus
      floor: 2
      nearestGate: D2
      position: { x: 30, y: -95 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-fashion-menswear, shop-bag-teal, shop-sunglasses]

- name: Salvatore Ferragamo
  description:
    en: Shoes, belts and bags from the Florentine maker.
    tr: Floransalı markadan ayakkabı, kemer ve çanta.
  outlets:
    - id: salvatore-ferragamo
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 50, y: -25 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-bag-teal, shop-fashion-menswear]

- name: Zegna
  description:
    en: Italian tailoring and luxury casual wear for men.
    tr: Erkekler için İtalyan terziliği ve lüks günlük giyim.
  outlets:
    - id: zegna
      zone: bosphorus
      floor: 2
      nearestGate: E1
      position: { x: 95, y: -35 }
      hours: "24h"
      dutyFree: true
      photoKeys: [shop-fashion-menswear, shop-fashion-knitwear-rail]
