title:
  en: Sleep and showers
  tr: Uyku ve duş
summary:
  en: Free nap zones, sleep pods and hotels
  tr: Dinlenme alanları, uyku kabinleri, oteller
body:
  en: |
    <p>You can sleep without leaving the terminal. The <strong>nap zones are free</strong> and there
    are several; ask at an information desk for the nearest.</p>
    <h2>A bed for a few hours</h2>
    <table>
      <thead><tr><th>Place</th><th>Where</th></tr></thead>
      <tbody>
        <tr><td>iGA Sleepod</td><td>International side, by the D gates</td></tr>
        <tr><td>YOTELAIR</td><td>After passport control</td></tr>
        <tr><td>YOTEL</td><td>Check-in hall, by entrance 7 and island R</td></tr>
      </tbody>
    </table>
    <p>iGA Sleepod has about 25 paid pods, each with a socket, a USB port and a luggage space that
    does not lock. Ask each place for current prices.</p>
    <h2>Book the right hotel</h2>
    <ul>
      <li><strong>YOTELAIR</strong> (174 rooms) suits international connections. Expect to need an
      international boarding pass and to be without your checked bags.</li>
      <li><strong>YOTEL</strong> (277 rooms) is in the public area. Coming from abroad, you must
      enter Türkiye to reach it, so visa rules apply.</li>
    </ul>
    <h2>Showers</h2>
    <p>On the international side, ask for <strong>iGA Shower</strong>, or use the showers in iGA
    Lounge if you have entry. There is also a spa, XpresSpa, in pier F.</p>
  tr: |
    <p>Terminalden çıkmadan uyuyabilirsiniz. Birkaç noktada bulunan <strong>dinlenme alanları
    ücretsizdir</strong>; en yakınını danışmaya sorun.</p>
    <h2>Birkaç saat uyumak için</h2>
    <table>
      <thead><tr><th>Yer</th><th>Konum</th></tr></thead>
      <tbody>
        <tr><td>iGA Sleepod</td><td>Dış hatlarda, D kapılarının yanında</td></tr>
        <tr><td>YOTELAIR</td><td>Pasaport kontrolünden sonra</td></tr>
        <tr><td>YOTEL</td><td>Check-in salonunda, 7 numaralı giriş ve R adasının yanında</td></tr>
      </tbody>
    </table>
    <p>iGA Sleepod'da yaklaşık 25 ücretli uyku kabini vardır; her birinde priz, USB girişi ve
    kilitsiz bir bagaj bölmesi bulunur. Güncel fiyatları işletmelere sorun.</p>
    <h2>Doğru oteli seçin</h2>
    <ul>
      <li><strong>YOTELAIR</strong> (174 oda) dış hat aktarmaları için uygundur. Dış hat biniş kartı
      isteneceğini ve uçak altı bagajınıza ulaşamayacağınızı hesaba katın.</li>
      <li><strong>YOTEL</strong> (277 oda) herkese açık alandadır. Yurt dışından geliyorsanız otele
      ulaşmak için Türkiye'ye giriş yapmanız gerekir; vize kuralları geçerlidir.</li>
    </ul>
    <h2>Duş</h2>
    <p>Dış hatlarda <strong>iGA Shower</strong>'ın yerini danışmaya sorabilir, giriş hakkınız varsa
    iGA Lounge'daki duşları kullanabilirsiniz. F iskelesinde XpresSpa adlı bir spa da vardır.</p>
photoKeys:
  - aviation-wing-at-dusk
updatedAt: "2027-01-09T12:00:00+03:00"
