title:
  en: Meeting a passenger
  tr: Yolcu karşılama
summary:
  en: When to arrive, where to park and wait
  tr: Ne zaman gelmeli, nerede beklemeli?
body:
  en: |
    <p>Park on <strong>level P3</strong> of the multi-storey car park, which faces the arrivals
    doors, and wait in the arrivals hall on <strong>level 0</strong> of the terminal.</p>
    <h2>When will they come out?</h2>
    <table>
      <thead><tr><th>Flight</th><th>After landing</th></tr></thead>
      <tbody>
        <tr><td>Domestic</td><td>25–45 min</td></tr>
        <tr><td>International</td><td>40–80 min</td></tr>
      </tbody>
    </table>
    <p>These are estimates. Taxiing to the gate alone can take 15–25 minutes, and queues at passport
    control vary. Save the flight in Leylek and turn on alerts to hear when it lands.</p>
    <h2>Which block?</h2>
    <ul>
      <li><strong>International arrivals:</strong> Red, whose P3 level is opposite arrivals door 13.
      Blue and Yellow are on either side of it.</li>
      <li><strong>Domestic arrivals:</strong> Turquoise, or Purple next to it, whose P3 level is
      opposite arrivals door 9.</li>
    </ul>
    <p>The hall is long, so agree on a door number beforehand. Your passenger can message you over
    the airport's free Wi-Fi.</p>
    <h2>While you wait</h2>
    <p>Caffè Nero, Cups &amp; Clouds and Simit Sarayı on the arrivals floor are open 24 hours.
    Parking is charged by length of stay; see the
    <a href="https://www.istairport.com/en/airport/airport-transportation/airport-carpark">airport's fee calculator</a>.</p>
  tr: |
    <p>Aracınızı katlı otoparkın gelen yolcu çıkışlarına bakan <strong>P3 katına</strong> bırakın ve
    terminalin <strong>0. katındaki</strong> gelen yolcu salonunda bekleyin.</p>
    <h2>Yolcunuz ne zaman çıkar?</h2>
    <table>
      <thead><tr><th>Uçuş</th><th>İnişten sonra</th></tr></thead>
      <tbody>
        <tr><td>İç hatlar</td><td>25–45 dk</td></tr>
        <tr><td>Dış hatlar</td><td>40–80 dk</td></tr>
      </tbody>
    </table>
    <p>Süreler tahminidir. Yalnızca uçağın kapıya yanaşması bile 15–25 dakika sürebilir; pasaport
    kontrolündeki yoğunluk da değişir. İnişten haberdar olmak için uçuşu Leylek'te kaydedip
    bildirimleri açın.</p>
    <h2>Hangi blok?</h2>
    <ul>
      <li><strong>Dış hatlar:</strong> P3 katı 13 numaralı çıkışın karşısında olan Kırmızı blok.
      Mavi ve Sarı bloklar bunun iki yanındadır.</li>
      <li><strong>İç hatlar:</strong> Turkuaz blok ya da hemen yanındaki, P3 katı 9 numaralı çıkışın
      karşısında olan Mor blok.</li>
    </ul>
    <p>Salon çok uzun olduğundan hangi çıkışta buluşacağınızı önceden kararlaştırın. Yolcunuz
    havalimanının ücretsiz Wi-Fi ağından size mesaj gönderebilir.</p>
    <h2>Beklerken</h2>
    <p>Gelen yolcu katındaki Caffè Nero, Cups &amp; Clouds ve Simit Sarayı 24 saat açıktır. Otopark
    ücreti kalış süresine göre belirlenir; tutarı
    <a href="https://www.istairport.com/en/airport/airport-transportation/airport-carpark">havalimanının ücret hesaplama sayfasından</a>
    öğrenebilirsiniz.</p>
mapPoints:
  - lat: 41.2595
    lng: 28.7425
    label:
      en: Arrivals hall, level 0
      tr: Gelen yolcu salonu, 0. kat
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
  - lat: 41.258
    lng: 28.7456
    label:
      en: Turquoise car park
      tr: Turkuaz otopark
photoKeys:
  - aviation-sunset-takeoff
updatedAt: "2027-01-09T12:00:00+03:00"
