title:
  en: Taxis
  tr: Taksi
summary:
  en: Where to find one and what it should cost
  tr: Durakların yeri ve yaklaşık ücretler
body:
  en: |
    <p>The ranks are just outside the domestic and international arrivals exits. Take a taxi from
    the rank and <strong>make sure the meter is on</strong>.</p>
    <h2>What to expect</h2>
    <p>A yellow taxi to Taksim or Sultanahmet (40–47 km) should come to roughly <strong>2,000–2,350
    TL</strong> at November 2026 rates, plus tolls and waiting time. Allow about 45–75 minutes. Both
    figures are estimates.</p>
    <h2>The meter in November 2026</h2>
    <table>
      <thead><tr><th>Yellow or orange taxi</th><th>Rate</th></tr></thead>
      <tbody>
        <tr><td>Starting charge</td><td>71.94 TL</td></tr>
        <tr><td>Per kilometre</td><td>47.92 TL</td></tr>
        <tr><td>Minimum fare</td><td>230 TL</td></tr>
      </tbody>
    </table>
    <p>Rates may have risen since.</p>
    <h2>Larger and smarter taxis</h2>
    <p>These cost more than a yellow taxi. The differences are from September 2025.</p>
    <table>
      <thead><tr><th>Taxi</th><th>Extra</th></tr></thead>
      <tbody>
        <tr><td>Turquoise</td><td>15%</td></tr>
        <tr><td>8-seater</td><td>30%</td></tr>
        <tr><td>Black</td><td>70%</td></tr>
      </tbody>
    </table>
    <h2>Need help?</h2>
    <p>Ask at the taxi desk in the arrivals hall, which is also the place to request an accessible
    taxi, or call <a href="tel:+908507807734">+90 850 780 77 34</a>.</p>
  tr: |
    <p>Taksi durakları, iç hatlar ve dış hatlar gelen yolcu çıkışlarının hemen önündedir. Taksiye
    duraktan binin ve <strong>taksimetrenin açık olduğundan emin olun</strong>.</p>
    <h2>Ne kadar tutar?</h2>
    <p>Sarı taksiyle Taksim veya Sultanahmet (40–47 km), Kasım 2026 tarifesiyle yaklaşık
    <strong>2.000–2.350 TL</strong> tutar; geçiş ve bekleme ücretleri buna eklenir. Yol yaklaşık
    45–75 dakika sürer. Ücret de süre de tahminidir.</p>
    <h2>Kasım 2026 tarifesi</h2>
    <table>
      <thead><tr><th>Sarı veya turuncu taksi</th><th>Ücret</th></tr></thead>
      <tbody>
        <tr><td>Açılış</td><td>71,94 TL</td></tr>
        <tr><td>Kilometre başına</td><td>47,92 TL</td></tr>
        <tr><td>İndi-bindi</td><td>230 TL</td></tr>
      </tbody>
    </table>
    <p>Tarife o tarihten sonra artmış olabilir.</p>
    <h2>Geniş ve lüks taksiler</h2>
    <p>Bu araçlar sarı taksiden daha pahalıdır. Farklar Eylül 2025'e aittir.</p>
    <table>
      <thead><tr><th>Taksi</th><th>Fark</th></tr></thead>
      <tbody>
        <tr><td>Turkuaz</td><td>%15</td></tr>
        <tr><td>8 kişilik</td><td>%30</td></tr>
        <tr><td>Siyah</td><td>%70</td></tr>
      </tbody>
    </table>
    <h2>Yardım için</h2>
    <p>Gelen yolcu salonundaki taksi bankosuna başvurun ya da
    <a href="tel:+908507807734">+90 850 780 77 34</a> numarasını arayın. Engelli erişimine uygun
    taksiyi de bu bankodan isteyebilirsiniz.</p>
mapPoints:
  - lat: 41.259
    lng: 28.742
    label:
      en: Taxi ranks (approximate)
      tr: Taksi durakları (yaklaşık konum)
  - lat: 41.261
    lng: 28.7425
    label:
      en: Terminal
      tr: Terminal
photoKeys:
  - transport-taxi-sign
updatedAt: "2027-01-09T12:00:00+03:00"
