title:
  en: Check-in and security
  tr: Check-in ve güvenlik
summary:
  en: When to arrive and which entrance to use
  tr: Ne zaman gelmeli, hangi girişi kullanmalı?
body:
  en: |
    <p>Arrive <strong>3 hours</strong> before an international flight and <strong>2 hours</strong>
    before a domestic one. You are screened twice: at the terminal entrance and again before the
    gates.</p>
    <h2>Which entrance?</h2>
    <table>
      <thead><tr><th>Travelling</th><th>Entrance</th></tr></thead>
      <tbody>
        <tr><td>Domestic</td><td>1–2</td></tr>
        <tr><td>International</td><td>3–7</td></tr>
        <tr><td>In business or with status</td><td>5</td></tr>
        <tr><td>With oversize bags</td><td>7</td></tr>
      </tbody>
    </table>
    <p>Check-in islands are lettered; find yours on your flight's page or the airport's screens.
    Oversize bags go to the counters at C, E, G, L, N and R. Passport control faces the
    international islands.</p>
    <h2>Turkish Airlines deadlines</h2>
    <table>
      <thead><tr><th>Step</th><th>Before departure</th></tr></thead>
      <tbody>
        <tr><td>Online check-in opens</td><td>24 h</td></tr>
        <tr><td>Online check-in closes</td><td>90 min</td></tr>
        <tr><td>International counters close</td><td>60 min</td></tr>
        <tr><td>Domestic counters close</td><td>45 min</td></tr>
        <tr><td>Be at the gate</td><td>20 min</td></tr>
      </tbody>
    </table>
    <p>For the US, UK, Canada and Israel, be at the gate <strong>30 minutes</strong> before, as
    there is extra screening. These rules are from July 2026, and other airlines set their own. If
    your flight is delayed, keep to the original check-in deadline unless the airline tells you
    otherwise.</p>
    <h2>Liquids</h2>
    <p>Containers of up to <strong>100 ml</strong> must fit in one 20 × 20 cm bag; bags are free at
    the checkpoint. Bring a prescription or medical report for medicines.</p>
  tr: |
    <p>Dış hat uçuşundan <strong>3 saat</strong>, iç hat uçuşundan <strong>2 saat</strong> önce
    havalimanında olun. Biri terminal girişinde, diğeri kapılardan önce olmak üzere iki kez
    güvenlikten geçeceksiniz.</p>
    <h2>Hangi giriş?</h2>
    <table>
      <thead><tr><th>Yolculuk</th><th>Giriş</th></tr></thead>
      <tbody>
        <tr><td>İç hatlar</td><td>1–2</td></tr>
        <tr><td>Dış hatlar</td><td>3–7</td></tr>
        <tr><td>Business veya statülü yolcu</td><td>5</td></tr>
        <tr><td>Büyük boy bagajla</td><td>7</td></tr>
      </tbody>
    </table>
    <p>Kontuar adaları harflerle gösterilir; sizinkini uçuşunuzun sayfasında ya da havalimanı
    ekranlarında bulabilirsiniz. Büyük boy bagajlar C, E, G, L, N ve R adalarındaki kontuarlara
    verilir. Pasaport kontrolü dış hat kontuarlarının karşısındadır.</p>
    <h2>Türk Hava Yolları'nda süreler</h2>
    <table>
      <thead><tr><th>Adım</th><th>Kalkıştan önce</th></tr></thead>
      <tbody>
        <tr><td>Online check-in açılır</td><td>24 sa</td></tr>
        <tr><td>Online check-in kapanır</td><td>90 dk</td></tr>
        <tr><td>Dış hat kontuarları kapanır</td><td>60 dk</td></tr>
        <tr><td>İç hat kontuarları kapanır</td><td>45 dk</td></tr>
        <tr><td>Kapıda olun</td><td>20 dk</td></tr>
      </tbody>
    </table>
    <p>ABD, Birleşik Krallık, Kanada ve İsrail uçuşlarında ek güvenlik kontrolü yapıldığından
    <strong>30 dakika</strong> önce kapıda olun. Bu kurallar Temmuz 2026'ya aittir; diğer
    havayollarının süreleri farklı olabilir. Uçuşunuz gecikse bile, havayolunuz aksini bildirmedikçe
    ilk check-in kapanış saatine uyun.</p>
    <h2>Sıvılar</h2>
    <p>En çok <strong>100 ml</strong>'lik kaplar, 20 × 20 cm'lik tek bir poşete sığmalıdır; poşetler
    kontrol noktasında ücretsizdir. İlaçlarınız için reçete veya rapor bulundurun.</p>
photoKeys:
  - airport-international-departures-hall
updatedAt: "2027-01-09T12:00:00+03:00"
