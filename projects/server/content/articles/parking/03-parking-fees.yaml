title:
  en: Fees and payment
  tr: Ücretler ve ödeme
summary:
  en: How to pay, and passes for longer trips
  tr: Ödeme yolları ve uzun süreli abonelik
body:
  en: |
    <p>Get today's price from the
    <a href="https://www.istairport.com/en/airport/airport-transportation/airport-carpark">airport's fee calculator</a>
    before you set off. For a long trip, buy a pass <strong>as soon as you have parked</strong>.</p>
    <h2>Ways to pay</h2>
    <ul>
      <li>At one of the 30 payment machines</li>
      <li>At the booths on level P3 of the Red and Purple blocks</li>
      <li>In the airport's own app</li>
      <li>With an HGS toll tag at the exit</li>
    </ul>
    <h2>Long-stay passes</h2>
    <p>Passes for 15 or 30 days must be bought within <strong>3 hours</strong> of driving in. The
    machines sell only the 15-day pass, and only within <strong>1 hour</strong>.</p>
  tr: |
    <p>Yola çıkmadan önce güncel fiyatı
    <a href="https://www.istairport.com/en/airport/airport-transportation/airport-carpark">havalimanının ücret hesaplama sayfasından</a>
    öğrenin. Uzun bir seyahate çıkıyorsanız aboneliğinizi <strong>park eder etmez</strong> alın.</p>
    <h2>Ödeme yolları</h2>
    <ul>
      <li>30 ödeme otomatından herhangi birinde</li>
      <li>Kırmızı ve Mor blokların P3 katındaki gişelerde</li>
      <li>Havalimanının kendi uygulamasında</li>
      <li>Çıkışta HGS ile</li>
    </ul>
    <h2>Uzun süreli abonelik</h2>
    <p>15 veya 30 günlük aboneliği, otoparka girişten sonraki <strong>3 saat</strong> içinde almanız
    gerekir. Otomatlardan yalnızca 15 günlük abonelik, o da ilk <strong>1 saat</strong> içinde
    alınabilir.</p>
mapPoints:
  - lat: 41.258
    lng: 28.7411
    label:
      en: Red car park
      tr: Kırmızı otopark
  - lat: 41.258
    lng: 28.7441
    label:
      en: Purple car park
      tr: Mor otopark
updatedAt: "2027-01-09T12:00:00+03:00"
