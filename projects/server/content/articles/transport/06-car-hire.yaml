title:
  en: Car hire
  tr: Araç kiralama
summary:
  en: What to bring and where to collect the car
  tr: Gerekli belgeler ve teslim noktası
body:
  en: |
    <p>Look for the hire desks in the <strong>arrivals hall</strong>. Cars are usually handed over
    in the multi-storey car park opposite, but follow the meeting point on your booking.</p>
    <h2>What to bring</h2>
    <ul>
      <li>Your driving licence</li>
      <li>Your passport or ID card</li>
      <li>A credit card in the driver's name</li>
    </ul>
    <p>Terms differ between companies, so check the minimum age and the deposit when you book.</p>
    <h2>Before you drive off</h2>
    <ul>
      <li>Ask how motorway and bridge tolls are billed.</li>
      <li>Photograph the car and its fuel gauge.</li>
      <li>Note the block and level where it must be returned.</li>
    </ul>
    <p>On the way back, allow time for the return, and still reach the terminal 3 hours before an
    international flight or 2 hours before a domestic one.</p>
  tr: |
    <p>Kiralama bankoları için <strong>gelen yolcu salonuna</strong> bakın. Araçlar genellikle
    karşıdaki katlı otoparkta teslim edilir; yine de rezervasyonunuzda yazan buluşma noktasını esas
    alın.</p>
    <h2>Yanınızda bulunması gerekenler</h2>
    <ul>
      <li>Sürücü belgeniz</li>
      <li>Pasaportunuz veya kimlik kartınız</li>
      <li>Sürücü adına düzenlenmiş bir kredi kartı</li>
    </ul>
    <p>Koşullar şirketten şirkete değişir; rezervasyon sırasında yaş sınırını ve depozitoyu kontrol
    edin.</p>
    <h2>Yola çıkmadan önce</h2>
    <ul>
      <li>Otoyol ve köprü geçişlerinin nasıl faturalandırıldığını sorun.</li>
      <li>Aracın ve yakıt göstergesinin fotoğrafını çekin.</li>
      <li>Aracı iade edeceğiniz bloğu ve katı not edin.</li>
    </ul>
    <p>Dönüşte araç iadesi için de zaman ayırın; dış hat uçuşundan 3 saat, iç hat uçuşundan 2 saat
    önce terminalde olun.</p>
mapPoints:
  - lat: 41.2595
    lng: 28.7425
    label:
      en: Arrivals hall, level 0
      tr: Gelen yolcu salonu, 0. kat
  - lat: 41.258
    lng: 28.7427
    label:
      en: Multi-storey car park
      tr: Katlı otopark
photoKeys:
  - transport-car-park-aerial
updatedAt: "2027-01-09T12:00:00+03:00"
