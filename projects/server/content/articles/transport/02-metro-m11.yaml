title:
  en: M11 metro
  tr: M11 metrosu
summary:
  en: Gayrettepe in 30 minutes, with no traffic
  tr: Trafiğe girmeden 30 dakikada Gayrettepe
body:
  en: |
    <p>The surest way into the city when the roads are busy. Trains leave every 15–20 minutes and
    reach Gayrettepe in <strong>30 minutes</strong>. The station is beyond the car park: allow about
    10–15 minutes to walk there.</p>
    <h2>Where to change</h2>
    <table>
      <thead><tr><th>Station</th><th>Change to</th><th>Time</th></tr></thead>
      <tbody>
        <tr><td>Kağıthane</td><td>M7</td><td>27 min</td></tr>
        <tr><td>Gayrettepe</td><td>M2, Metrobüs</td><td>30 min</td></tr>
        <tr><td>Kayaşehir</td><td>M3</td><td>22 min</td></tr>
        <tr><td>Olimpiyatköy</td><td>M9</td><td>27 min</td></tr>
        <tr><td>Halkalı</td><td>Marmaray, high-speed rail</td><td>34 min</td></tr>
      </tbody>
    </table>
    <p>Take a Gayrettepe train for the first two stations and a Halkalı train for the rest. For
    Taksim or Galata, change to the M2 at Gayrettepe; allow about 10 minutes between platforms.</p>
    <h2>First and last trains</h2>
    <table>
      <thead><tr><th>Towards</th><th>First</th><th>Last</th></tr></thead>
      <tbody>
        <tr><td>Gayrettepe</td><td>06:03</td><td>00:17</td></tr>
        <tr><td>Halkalı</td><td>06:11</td><td>00:25</td></tr>
      </tbody>
    </table>
    <p>The last trains back to the airport leave Gayrettepe at 23:55 and Halkalı at 23:44. On Friday
    and Saturday nights, trains run every 30 minutes at double fare. Times are from July 2026.</p>
    <h2>Fares in July 2026</h2>
    <ul>
      <li>To Gayrettepe: <strong>42.34 TL</strong></li>
      <li>To Halkalı: <strong>47.89 TL</strong></li>
      <li>İstanbulkart, the city's travel card: <strong>165 TL</strong></li>
    </ul>
    <p>The highest fare is charged as you enter, and any difference is refunded at the exit.</p>
  tr: |
    <p>Trafik yoğunken şehre gitmenin en garantili yolu. Trenler 15–20 dakikada bir kalkar ve
    <strong>30 dakikada</strong> Gayrettepe'ye varır. İstasyon otoparkın arkasındadır; yürümek için
    yaklaşık 10–15 dakika ayırın.</p>
    <h2>Aktarma istasyonları</h2>
    <table>
      <thead><tr><th>İstasyon</th><th>Aktarma</th><th>Süre</th></tr></thead>
      <tbody>
        <tr><td>Kağıthane</td><td>M7</td><td>27 dk</td></tr>
        <tr><td>Gayrettepe</td><td>M2, Metrobüs</td><td>30 dk</td></tr>
        <tr><td>Kayaşehir</td><td>M3</td><td>22 dk</td></tr>
        <tr><td>Olimpiyatköy</td><td>M9</td><td>27 dk</td></tr>
        <tr><td>Halkalı</td><td>Marmaray, YHT</td><td>34 dk</td></tr>
      </tbody>
    </table>
    <p>İlk iki istasyon için Gayrettepe, diğerleri için Halkalı yönüne binin. Taksim veya Galata
    için Gayrettepe'de M2'ye aktarma yapın; peronlar arası için yaklaşık 10 dakika ayırın.</p>
    <h2>İlk ve son seferler</h2>
    <table>
      <thead><tr><th>Yön</th><th>İlk</th><th>Son</th></tr></thead>
      <tbody>
        <tr><td>Gayrettepe</td><td>06:03</td><td>00:17</td></tr>
        <tr><td>Halkalı</td><td>06:11</td><td>00:25</td></tr>
      </tbody>
    </table>
    <p>Havalimanı yönüne son trenler Gayrettepe'den 23:55'te, Halkalı'dan 23:44'te kalkar. Cuma ve
    cumartesi geceleri 30 dakikada bir sefer yapılır ve çift ücret alınır. Saatler Temmuz 2026'ya
    aittir.</p>
    <h2>Temmuz 2026 ücretleri</h2>
    <ul>
      <li>Gayrettepe: <strong>42,34 TL</strong></li>
      <li>Halkalı: <strong>47,89 TL</strong></li>
      <li>Şehrin ulaşım kartı İstanbulkart: <strong>165 TL</strong></li>
    </ul>
    <p>Girişte en yüksek ücret alınır, varsa aradaki fark çıkışta iade edilir.</p>
mapPoints:
  - lat: 41.25585
    lng: 28.74261
    label:
      en: M11 metro station
      tr: M11 metro istasyonu
  - lat: 41.25615
    lng: 28.7432
    label:
      en: Metro entrance 1
      tr: Metro, 1 numaralı giriş
  - lat: 41.25614
    lng: 28.74197
    label:
      en: Metro entrance 2
      tr: Metro, 2 numaralı giriş
  - lat: 41.261
    lng: 28.7425
    label:
      en: Terminal
      tr: Terminal
photoKeys:
  - transport-metro-train
updatedAt: "2027-01-09T12:00:00+03:00"
