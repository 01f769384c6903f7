title:
  en: Ways into the city
  tr: Şehre nasıl gidilir?
summary:
  en: Metro, coach, taxi and bus compared
  tr: Metro, Havaist, taksi ve otobüs bir arada
body:
  en: |
    <p>Take the <strong>metro</strong> if you are travelling light or the roads are busy, a
    <strong>Havaist coach</strong> if you have suitcases, and a <strong>taxi</strong> to go door to
    door.</p>
    <h2>To Taksim</h2>
    <table>
      <thead><tr><th>By</th><th>Minutes</th><th>Fare</th></tr></thead>
      <tbody>
        <tr><td>Metro</td><td>65–80</td><td>About 90 TL</td></tr>
        <tr><td>Havaist</td><td>60–90</td><td>470 TL</td></tr>
        <tr><td>Taxi</td><td>45–75</td><td>About 2,000 TL</td></tr>
      </tbody>
    </table>
    <p>Journey times are estimates. The metro fare adds up two full fares with an İstanbulkart at
    July 2026 prices. Coach and taxi fares are from November 2026; the taxi fare is an estimate
    without tolls. All may have risen since.</p>
    <h2>Where to board</h2>
    <ul>
      <li><strong>M11 metro:</strong> beyond the car park, roughly 10–15 minutes on foot.</li>
      <li><strong>Havaist and city buses:</strong> level -2. Take the lifts in front of the terminal
      doors.</li>
      <li><strong>Taxis:</strong> outside the arrivals exits.</li>
    </ul>
    <h2>Landing late?</h2>
    <p>The last train to Gayrettepe leaves at 00:17, except on Friday and Saturday nights, when
    trains run every 30 minutes (July 2026 timetable). After that, take a taxi or check
    <a href="https://www.hava.ist">Havaist's times</a>: its main lines usually run through the
    night.</p>
    <h2>To Sabiha Gökçen Airport</h2>
    <p>Istanbul's other airport (SAW) is across the city, on the Asian side. Havaist line HVİST-13
    goes there. Allow roughly 90–120 minutes on the road, and more at rush hour.</p>
  tr: |
    <p>Bagajınız azsa ya da trafik yoğunsa <strong>metroyu</strong>, valizleriniz varsa
    <strong>Havaist'i</strong>, kapıdan kapıya gitmek istiyorsanız <strong>taksiyi</strong> tercih
    edin.</p>
    <h2>Taksim'e ulaşım</h2>
    <table>
      <thead><tr><th>Araç</th><th>Dakika</th><th>Ücret</th></tr></thead>
      <tbody>
        <tr><td>Metro</td><td>65–80</td><td>Yaklaşık 90 TL</td></tr>
        <tr><td>Havaist</td><td>60–90</td><td>470 TL</td></tr>
        <tr><td>Taksi</td><td>45–75</td><td>Yaklaşık 2.000 TL</td></tr>
      </tbody>
    </table>
    <p>Süreler tahminidir. Metro ücreti, Temmuz 2026 fiyatlarıyla İstanbulkart'la iki tam binişin
    toplamıdır. Havaist ve taksi ücretleri Kasım 2026'ya aittir; taksi ücreti tahminidir ve geçiş
    ücretlerini içermez. Fiyatlar o tarihten sonra artmış olabilir.</p>
    <h2>Nereden binilir?</h2>
    <ul>
      <li><strong>M11 metrosu:</strong> otoparkın arkasında, yürüyerek yaklaşık 10–15 dakika.</li>
      <li><strong>Havaist ve İETT otobüsleri:</strong> -2. katta. Terminalin önündeki asansörleri
      kullanın.</li>
      <li><strong>Taksiler:</strong> gelen yolcu çıkışlarının önünde.</li>
    </ul>
    <h2>Gece mi iniyorsunuz?</h2>
    <p>Gayrettepe yönüne son tren 00:17'de kalkar; yalnızca cuma ve cumartesi geceleri 30 dakikada
    bir sefer vardır (Temmuz 2026 tarifesi). Daha geç saatlerde taksiye binin ya da
    <a href="https://www.hava.ist">Havaist saatlerine</a> bakın; ana hatlar genellikle gece boyunca
    çalışır.</p>
    <h2>Sabiha Gökçen Havalimanı'na ulaşım</h2>
    <p>İstanbul'un diğer havalimanı (SAW) şehrin öbür ucunda, Anadolu Yakası'ndadır. Havaist'in
    HVİST-13 hattıyla gidebilirsiniz. Yol için yaklaşık 90–120 dakika, yoğun saatlerde daha
    fazlasını ayırın.</p>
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
  - lat: 41.2588
    lng: 28.7426
    label:
      en: City buses, level -2
      tr: İETT otobüsleri, -2. kat
photoKeys:
  - city-galata-tower-skyline
updatedAt: "2027-01-09T12:00:00+03:00"
