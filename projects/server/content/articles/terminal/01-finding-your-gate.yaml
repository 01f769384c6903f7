title:
  en: Finding your gate
  tr: Kapınızı bulun
summary:
  en: One terminal, five piers and long walks
  tr: Tek terminal, beş iskele, uzun yürüyüşler
body:
  en: |
    <p>All flights use one terminal, and there is no train inside it. The farthest gates are about a
    <strong>20-minute walk</strong> from the centre, so set off as soon as yours is shown. That can
    be as late as 50–60 minutes before departure.</p>
    <h2>From passport control</h2>
    <table>
      <thead><tr><th>Gates</th><th>Direction</th><th>Allow up to</th></tr></thead>
      <tbody>
        <tr><td>A, B</td><td>Left</td><td>25 min</td></tr>
        <tr><td>C</td><td>Ahead, left</td><td>10 min</td></tr>
        <tr><td>D</td><td>Straight on</td><td>15 min</td></tr>
        <tr><td>E</td><td>Ahead, right</td><td>10 min</td></tr>
        <tr><td>F</td><td>Right</td><td>25 min</td></tr>
      </tbody>
    </table>
    <p>The <strong>G gates</strong> are for domestic flights and have their own security check;
    allow up to 15 minutes from there. All these times are estimates. The airport's screens and your
    boarding pass come first.</p>
    <h2>Levels</h2>
    <table>
      <thead><tr><th>Level</th><th>What is there</th></tr></thead>
      <tbody>
        <tr><td>2</td><td>Check-in, security, departures</td></tr>
        <tr><td>1</td><td>Arrival gates</td></tr>
        <tr><td>0</td><td>Arrivals passport control, baggage, customs</td></tr>
        <tr><td>-2</td><td>Havaist coaches and city buses</td></tr>
      </tbody>
    </table>
    <h2>Too far to walk?</h2>
    <p>Paid buggies run between set stops. Wheelchair assistance is free through your airline; ask
    at least 48 hours ahead.</p>
  tr: |
    <p>Bütün uçuşlar tek terminalden yapılır ve terminalin içinde tren yoktur. En uzak kapılar
    merkeze <strong>yürüyerek yaklaşık 20 dakikadır</strong>; kapınız belli olur olmaz yola çıkın.
    Kapının açıklanması kalkıştan 50–60 dakika öncesini bulabilir.</p>
    <h2>Pasaport kontrolünden sonra</h2>
    <table>
      <thead><tr><th>Kapılar</th><th>Yön</th><th>En çok</th></tr></thead>
      <tbody>
        <tr><td>A, B</td><td>Sol</td><td>25 dk</td></tr>
        <tr><td>C</td><td>İleride solda</td><td>10 dk</td></tr>
        <tr><td>D</td><td>Düz ileri</td><td>15 dk</td></tr>
        <tr><td>E</td><td>İleride sağda</td><td>10 dk</td></tr>
        <tr><td>F</td><td>Sağ</td><td>25 dk</td></tr>
      </tbody>
    </table>
    <p><strong>G kapıları</strong> iç hatlara ayrılmıştır ve ayrı bir güvenlik kontrolü vardır;
    oradan kapınıza 15 dakikaya kadar süre ayırın. Sürelerin hepsi tahminidir. Havalimanı
    ekranlarını ve biniş kartınızı esas alın.</p>
    <h2>Katlar</h2>
    <table>
      <thead><tr><th>Kat</th><th>Neler var?</th></tr></thead>
      <tbody>
        <tr><td>2</td><td>Check-in, güvenlik, giden yolcu</td></tr>
        <tr><td>1</td><td>Geliş kapıları</td></tr>
        <tr><td>0</td><td>Giriş pasaport kontrolü, bagaj, gümrük</td></tr>
        <tr><td>-2</td><td>Havaist ve İETT otobüsleri</td></tr>
      </tbody>
    </table>
    <h2>Yürümek zor geliyorsa</h2>
    <p>Belirli duraklar arasında ücretli buggy araçları çalışır. Tekerlekli sandalye hizmetini
    havayolunuz ücretsiz sağlar; en az 48 saat önceden talep edin.</p>
photoKeys:
  - airport-pier-b-concourse
  - airport-terminal-aerial
updatedAt: "2027-01-09T12:00:00+03:00"
