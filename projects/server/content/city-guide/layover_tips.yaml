title:
  en: Layover tips
  tr: Aktarma önerileri
summary:
  en: How much you can see and still fly on time
  tr: Uçağı kaçırmadan ne kadar gezebilirsiniz?
body:
  en: |
    <p><strong>Take 6 hours off your layover</strong> to estimate your time in the city: about 1
    hour to get out of the airport, 75 minutes on the road each way, and 2.5 hours back at the
    airport.</p>
    <h2>What fits</h2>
    <table>
      <thead><tr><th>Layover</th><th>Suggestion</th></tr></thead>
      <tbody>
        <tr><td>Under 6 h</td><td>Stay in the terminal</td></tr>
        <tr><td>6–8 h</td><td>Touristanbul if a tour fits; otherwise stay</td></tr>
        <tr><td>8–12 h</td><td>Sultanahmet: two or three sights and a meal</td></tr>
        <tr><td>12–24 h</td><td>Add Topkapı, a bazaar or a ferry ride</td></tr>
      </tbody>
    </table>
    <h2>Before you leave the airport</h2>
    <ol>
      <li>Check whether you need a visa at <a href="https://evisa.gov.tr">evisa.gov.tr</a>, and get
      it before you fly.</li>
      <li>Get your onward boarding pass and ask whether your bags are checked through.</li>
      <li>Leave hand luggage at a left-luggage office on the arrivals floor.</li>
      <li>Set an alarm for the journey back, with extra time at rush hour.</li>
    </ol>
    <p>Mind the closing days: Dolmabahçe on Mondays, Topkapı on Tuesdays and the Grand Bazaar on
    Sundays.</p>
    <h2>Free with Turkish Airlines</h2>
    <ul>
      <li><a href="https://www.turkishairlines.com/en-int/flights/fly-different/touristanbul/">Touristanbul</a>
      is a guided tour for international connections of 6–24 hours. Both flights must be on one
      booking, with a ticket number starting 235, and a tour must fit between them.</li>
      <li><a href="https://www.turkishairlines.com/en-int/flights/stopover/">Stopover</a> gives you
      a hotel on connections of 20 hours to 7 days: usually one night in economy or two in business.
      You need a return ticket from an eligible country, and must apply 72 hours ahead.</li>
    </ul>
    <p>These terms are from November 2026. You cannot combine the two, and both mean entering
    Türkiye, so any visa is yours to arrange.</p>
  tr: |
    <p>Şehirde geçirebileceğiniz süreyi kabaca bulmak için <strong>aktarma sürenizden 6 saat
    çıkarın</strong>: havalimanından çıkış için yaklaşık 1 saat, gidiş ve dönüş için 75'er dakika,
    dönüşte havalimanı için 2,5 saat.</p>
    <h2>Ne kadar sürede ne yapılır?</h2>
    <table>
      <thead><tr><th>Aktarma</th><th>Öneri</th></tr></thead>
      <tbody>
        <tr><td>6 saatten az</td><td>Terminalde kalın</td></tr>
        <tr><td>6–8 sa</td><td>Saati uyuyorsa Touristanbul; uymuyorsa terminalde kalın</td></tr>
        <tr><td>8–12 sa</td><td>Sultanahmet'te iki üç yer ve bir yemek</td></tr>
        <tr><td>12–24 sa</td><td>Topkapı'yı, bir çarşıyı ya da vapur gezisini ekleyin</td></tr>
      </tbody>
    </table>
    <h2>Havalimanından çıkmadan önce</h2>
    <ol>
      <li>Vizeye ihtiyacınız olup olmadığını <a href="https://evisa.gov.tr">evisa.gov.tr</a>
      adresinden kontrol edin; gerekiyorsa uçuştan önce alın.</li>
      <li>Sonraki uçuşunuzun biniş kartını alın ve bagajınızın son noktaya kadar gönderilip
      gönderilmediğini sorun.</li>
      <li>El bagajınızı gelen yolcu katındaki emanete bırakın.</li>
      <li>Dönüş için alarm kurun; yoğun saatlerde fazladan pay bırakın.</li>
    </ol>
    <p>Kapalı günlere dikkat edin: Dolmabahçe pazartesi, Topkapı salı, Kapalıçarşı pazar günleri
    kapalıdır.</p>
    <h2>Türk Hava Yolları yolcularına ücretsiz</h2>
    <ul>
      <li><a href="https://www.turkishairlines.com/en-int/flights/fly-different/touristanbul/">Touristanbul</a>,
      6–24 saatlik dış hat aktarmalarında sunulan rehberli bir turdur. İki uçuşun aynı rezervasyonda
      olması, bilet numarasının 235 ile başlaması ve tur saatinin uçuşlarınıza uyması gerekir.</li>
      <li><a href="https://www.turkishairlines.com/en-int/flights/stopover/">Stopover</a>, 20 saat
      ile 7 gün arasındaki aktarmalarda otel sağlar: genellikle ekonomi sınıfında bir, business
      sınıfında iki gece. Kapsamdaki bir ülkeden gidiş-dönüş biletinizin olması ve 72 saat önceden
      başvurmanız gerekir.</li>
    </ul>
    <p>Koşullar Kasım 2026'ya aittir. İki program birlikte kullanılamaz. İkisinde de Türkiye'ye
    giriş yapılır; gerekiyorsa vize almak sizin sorumluluğunuzdadır.</p>
photoKeys:
  - city-bosphorus-ferry-sunset
  - city-suleymaniye-sunset
  - city-eminonu-waterfront
  - city-sultanahmet-obelisk
updatedAt: "2027-01-09T12:00:00+03:00"
