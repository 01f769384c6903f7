title:
  en: Travelling with a pet
  tr: Evcil hayvanla seyahat
summary:
  en: Cabin and hold limits, papers, pet rooms
  tr: Taşıma sınırları, belgeler ve özel odalar
body:
  en: |
    <p><strong>Book your pet's place with the airline in advance</strong>, and check your
    destination's entry rules early. For the EU, tests and waiting periods can take about four
    months.</p>
    <h2>On Turkish Airlines</h2>
    <p>The airline carries cats, dogs and small songbirds. These limits are from July 2026 and
    include the carrier.</p>
    <table>
      <thead><tr><th>Where</th><th>Weight</th><th>Size in cm</th></tr></thead>
      <tbody>
        <tr><td>Cabin</td><td>8 kg</td><td>40×30×23</td></tr>
        <tr><td>Hold</td><td>50 kg</td><td>125×75×75</td></tr>
      </tbody>
    </table>
    <p>See its
    <a href="https://www.turkishairlines.com/tr-tr/bilgi-edin/evcil-hayvanlarla-yolculuk/">pet page</a>,
    in Turkish. Other airlines set their own limits.</p>
    <h2>Entering Türkiye</h2>
    <p>Bring health, origin and vaccination papers for the veterinary check at the border. Cats and
    dogs also need:</p>
    <ul>
      <li>A microchip</li>
      <li>A rabies vaccination, given at three months old or later</li>
      <li>An antibody test, taken at least 30 days after the vaccination</li>
    </ul>
    <p>The published limit is two pets per traveller, but it may have changed. Pit Bull Terriers,
    Tosas, Dogo Argentinos, Fila Brasileiros and their crosses are banned; American Staffordshire
    Terriers and American Bullies are reported to be too. Confirm with a Turkish consulate before
    you book.</p>
    <h2>At the airport</h2>
    <p>There are two pet rooms after passport control: <strong>opposite iGA Sleepod</strong>, by the
    D gates, and <strong>near iGA Lounge</strong>, on the way to piers A and B.</p>
    <p>Havaist coaches have accepted vaccinated pets in a locked carrier. Confirm on
    <a href="tel:+908508883334">+90 850 888 33 34</a>.</p>
  tr: |
    <p><strong>Evcil hayvanınız için havayolundan önceden yer ayırtın</strong> ve gideceğiniz
    ülkenin giriş kurallarını erkenden öğrenin. AB ülkeleri için testler ve bekleme süreleri
    yaklaşık dört ayı bulabilir.</p>
    <h2>Türk Hava Yolları'nda</h2>
    <p>Kedi, köpek ve küçük ötücü kuşlar kabul edilir. Sınırlar Temmuz 2026'ya aittir ve taşıma
    kabını da kapsar.</p>
    <table>
      <thead><tr><th>Yer</th><th>Ağırlık</th><th>Boyut (cm)</th></tr></thead>
      <tbody>
        <tr><td>Kabin</td><td>8 kg</td><td>40×30×23</td></tr>
        <tr><td>Uçak altı</td><td>50 kg</td><td>125×75×75</td></tr>
      </tbody>
    </table>
    <p>Ayrıntılar havayolunun
    <a href="https://www.turkishairlines.com/tr-tr/bilgi-edin/evcil-hayvanlarla-yolculuk/">evcil hayvan sayfasındadır</a>.
    Diğer havayollarının sınırları farklı olabilir.</p>
    <h2>Türkiye'ye girişte</h2>
    <p>Sınırdaki veteriner kontrolü için sağlık, menşe ve aşı belgelerini yanınızda bulundurun. Kedi
    ve köpekler için ayrıca şunlar gerekir:</p>
    <ul>
      <li>Mikroçip</li>
      <li>En erken üç aylıkken yapılmış kuduz aşısı</li>
      <li>Aşıdan en az 30 gün sonra yapılmış antikor testi</li>
    </ul>
    <p>Yayımlanan sınır yolcu başına iki hayvandır; ancak değişmiş olabilir. Pitbull Terrier, Tosa,
    Dogo Argentino, Fila Brasileiro ırkları ve melezlerinin girişi yasaktır; American Staffordshire
    Terrier ve American Bully ırklarının da yasak olduğu belirtiliyor. Rezervasyondan önce bir Türk
    konsolosluğundan teyit alın.</p>
    <h2>Havalimanında</h2>
    <p>Pasaport kontrolünden sonra iki evcil hayvan odası vardır: biri D kapılarının yanındaki
    <strong>iGA Sleepod'un karşısında</strong>, diğeri A ve B iskelelerine giderken <strong>iGA
    Lounge'un yakınında</strong>.</p>
    <p>Havaist, aşılı hayvanları kilitli taşıma kabında kabul ettiğini duyurmuştu.
    <a href="tel:+908508883334">+90 850 888 33 34</a> numarasından teyit edin.</p>
photoKeys:
  - service-pets
updatedAt: "2027-01-09T12:00:00+03:00"
