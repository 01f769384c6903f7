title:
  en: Connecting flights
  tr: Aktarmalı uçuşlar
summary:
  en: Where to go and how long to allow
  tr: Nereye gitmeli, ne kadar süre ayırmalı?
body:
  en: |
    <p>Follow the <strong>Transfer</strong> signs as soon as you leave the aircraft. International
    transfer, domestic transfer and passport control are side by side in the middle of the
    terminal.</p>
    <h2>International to international</h2>
    <ol>
      <li>Go through transfer security. There is no passport control, and flights from some airports
      skip the screening.</li>
      <li>Go up to departures and check your gate.</li>
      <li>Walk there before you shop or eat: far gates take about 20 minutes.</li>
    </ol>
    <p>Short of time? Show staff your boarding pass and ask for the <strong>short-cut transfer
    point</strong>.</p>
    <h2>To or from a domestic flight</h2>
    <p>Expect to go through passport control here in Istanbul. Ask your airline where your bags
    clear customs.</p>
    <h2>How long to allow</h2>
    <table>
      <thead><tr><th>Connection</th><th>Comfortable</th></tr></thead>
      <tbody>
        <tr><td>International to international</td><td>2 h</td></tr>
        <tr><td>Domestic to international</td><td>2 h</td></tr>
        <tr><td>International to domestic</td><td>2–2.5 h</td></tr>
        <tr><td>Separate tickets, with bags</td><td>4 h</td></tr>
      </tbody>
    </table>
    <p>These are rough guides, not official minimum times.</p>
    <h2>Separate tickets</h2>
    <p>You must collect your bags and check in again. Coming from abroad, that means entering
    Türkiye, so check <a href="https://evisa.gov.tr">evisa.gov.tr</a> before you fly to see whether
    you need a visa.</p>
    <h2>Missed your connection?</h2>
    <p>Go to your airline's transfer desk. Turkish Airlines has Care Points by gates <strong>A2, D1
    and F1</strong>. The handling agent Havaş has a desk on the transfer floor.</p>
  tr: |
    <p>Uçaktan iner inmez <strong>Transfer</strong> tabelalarını izleyin. Dış hat aktarma, iç hat
    aktarma ve pasaport kontrolü noktaları terminalin ortasında yan yanadır.</p>
    <h2>Dış hatlardan dış hatlara</h2>
    <ol>
      <li>Aktarma noktasında güvenlikten geçin. Pasaport kontrolü yoktur; bazı havalimanlarından gelen
      yolcular güvenlik kontrolüne de girmez.</li>
      <li>Giden yolcu katına çıkıp kapınızı kontrol edin.</li>
      <li>Alışverişten ve yemekten önce kapınıza doğru yürüyün; uzak kapılara varmak yaklaşık 20 dakika
      sürer.</li>
    </ol>
    <p>Vaktiniz darsa görevlilere biniş kartınızı gösterip <strong>kısa aktarma noktasını</strong>
    sorun.</p>
    <h2>İç hat bağlantılı aktarmalar</h2>
    <p>Pasaport kontrolünden İstanbul'da geçeceğinizi hesaba katın. Bagajınızın gümrük işleminin
    nerede yapılacağını havayolunuza sorun.</p>
    <h2>Ne kadar süre gerekir?</h2>
    <table>
      <thead><tr><th>Aktarma</th><th>Önerilen süre</th></tr></thead>
      <tbody>
        <tr><td>Dış hatlardan dış hatlara</td><td>2 sa</td></tr>
        <tr><td>İç hatlardan dış hatlara</td><td>2 sa</td></tr>
        <tr><td>Dış hatlardan iç hatlara</td><td>2–2,5 sa</td></tr>
        <tr><td>Ayrı biletle, bagajlı</td><td>4 sa</td></tr>
      </tbody>
    </table>
    <p>Bu süreler yalnızca fikir verir; resmî asgari aktarma süreleri değildir.</p>
    <h2>Ayrı biletler</h2>
    <p>Bagajınızı alıp yeniden check-in yaptırmanız gerekir. Yurt dışından geliyorsanız bu,
    Türkiye'ye giriş yapmanız demektir; vizeye ihtiyacınız olup olmadığını uçuştan önce
    <a href="https://evisa.gov.tr">evisa.gov.tr</a> adresinden kontrol edin.</p>
    <h2>Aktarmayı kaçırdıysanız</h2>
    <p>Havayolunuzun aktarma bankosuna gidin. Türk Hava Yolları'nın Care Point bankoları <strong>A2,
    D1 ve F1</strong> kapılarının yanındadır. Yer hizmetleri şirketi Havaş'ın bankosu aktarma
    katındadır.</p>
photoKeys:
  - aviation-turkish-airlines-787
updatedAt: "2027-01-09T12:00:00+03:00"
