title:
  en: Getting to the city
  tr: Şehre ulaşım
summary:
  en: Routes to Sultanahmet, Taksim and Asia
  tr: Sultanahmet, Taksim ve Anadolu Yakası
body:
  en: |
    <p>The old city is about <strong>47 km</strong> away, so plan on well over an hour each way. A
    taxi is quickest when the roads are clear; the metro is the safer choice at rush hour.</p>
    <h2>By rail</h2>
    <table>
      <thead><tr><th>To</th><th>Route</th><th>Minutes</th></tr></thead>
      <tbody>
        <tr><td>Taksim, Galata</td><td>M11, M2</td><td>65–80</td></tr>
        <tr><td>Sultanahmet</td><td>M11, M2, T1</td><td>85–100</td></tr>
        <tr><td>Üsküdar</td><td>M11, Marmaray</td><td>95–100</td></tr>
      </tbody>
    </table>
    <p>Times are estimates from the terminal, including the walk to the station. For Üsküdar, on the
    Asian side, change at Halkalı.</p>
    <h2>To Sultanahmet, step by step</h2>
    <ol>
      <li>Walk to the metro station beyond the car park. You will need an İstanbulkart (165 TL in
      July 2026) with credit on it.</li>
      <li>Take the <strong>M11</strong> to Gayrettepe.</li>
      <li>Change to the <strong>M2</strong> and ride to Vezneciler. It calls at Taksim and at
      Şişhane, for Galata, on the way.</li>
      <li>Walk to Laleli and take the <strong>T1</strong> tram to Sultanahmet.</li>
    </ol>
    <h2>By road</h2>
    <ul>
      <li><strong>Taxi:</strong> roughly 45–75 minutes and 2,000–2,350 TL plus tolls, estimated at
      November 2026 rates. Make sure the meter is on.</li>
      <li><strong>Havaist coach:</strong> roughly 60–90 minutes to Taksim, or to Aksaray for the old
      city. 470 TL in November 2026. Board on level -2.</li>
    </ul>
    <h2>Getting back</h2>
    <p>The last M11 to the airport leaves Gayrettepe at <strong>23:55</strong>; on Friday and
    Saturday nights it runs every 30 minutes (July 2026 timetable).</p>
  tr: |
    <p>Tarihî Yarımada yaklaşık <strong>47 km</strong> uzaktadır; gidiş için de dönüş için de bir
    saatten epey fazlasını ayırın. Yollar açıkken en hızlısı taksidir; yoğun saatlerde metro daha
    garantilidir.</p>
    <h2>Raylı sistemle</h2>
    <table>
      <thead><tr><th>Varış</th><th>Güzergâh</th><th>Dakika</th></tr></thead>
      <tbody>
        <tr><td>Taksim, Galata</td><td>M11, M2</td><td>65–80</td></tr>
        <tr><td>Sultanahmet</td><td>M11, M2, T1</td><td>85–100</td></tr>
        <tr><td>Üsküdar</td><td>M11, Marmaray</td><td>95–100</td></tr>
      </tbody>
    </table>
    <p>Süreler terminalden itibaren tahminidir ve istasyona yürüyüşü de içerir. Anadolu Yakası'ndaki
    Üsküdar için Halkalı'da aktarma yapın.</p>
    <h2>Adım adım Sultanahmet</h2>
    <ol>
      <li>Otoparkın arkasındaki metro istasyonuna yürüyün. Bakiye yüklü bir İstanbulkart gerekir
      (kart bedeli Temmuz 2026'da 165 TL).</li>
      <li><strong>M11</strong> ile Gayrettepe'ye gidin.</li>
      <li><strong>M2</strong>'ye aktarma yapıp Vezneciler'de inin. Tren yol üstünde Taksim'de ve
      Galata'ya yakın Şişhane'de durur.</li>
      <li>Laleli'ye yürüyün ve <strong>T1</strong> tramvayıyla Sultanahmet'e geçin.</li>
    </ol>
    <h2>Karayoluyla</h2>
    <ul>
      <li><strong>Taksi:</strong> yaklaşık 45–75 dakika; Kasım 2026 tarifesiyle, geçiş ücretleri
      hariç tahminen 2.000–2.350 TL. Taksimetrenin açık olduğundan emin olun.</li>
      <li><strong>Havaist:</strong> Taksim'e ya da Tarihî Yarımada için Aksaray'a yaklaşık 60–90
      dakika. Kasım 2026'da 470 TL. Otobüsler -2. kattan kalkar.</li>
    </ul>
    <h2>Dönüş</h2>
    <p>Havalimanı yönüne son M11 treni Gayrettepe'den <strong>23:55</strong>'te kalkar; cuma ve
    cumartesi geceleri 30 dakikada bir sefer vardır (Temmuz 2026 tarifesi).</p>
mapPoints:
  - lat: 41.25585
    lng: 28.74261
    label:
      en: M11 metro station
      tr: M11 metro istasyonu
  - lat: 41.25895
    lng: 28.7426
    label:
      en: Havaist coaches, level -2
      tr: Havaist otobüsleri, -2. kat
  - lat: 41.259
    lng: 28.742
    label:
      en: Taxi ranks (approximate)
      tr: Taksi durakları (yaklaşık konum)
photoKeys:
  - transport-tram-t1
  - transport-metro-halic-station
  - city-bosphorus-ferry-sunset
  - city-istiklal-tram
updatedAt: "2027-01-09T12:00:00+03:00"
