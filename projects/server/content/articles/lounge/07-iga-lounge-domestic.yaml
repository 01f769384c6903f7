title:
  en: iGA Lounge Domestic
  tr: iGA Lounge İç Hatlar
summary:
  en: Domestic · the airport's lounge in pier G
  tr: İç hatlar · G iskelesindeki iGA salonu
body:
  en: |
    <p>The airport's own lounge for domestic flights is after security, in <strong>pier G</strong>.
    Maps place it towards the far end, around gates G6 and G7; follow the signs.</p>
    <h2>Getting in</h2>
    <p>Check the price, opening hours and accepted cards before you walk down the pier:</p>
    <ul>
      <li>At the iGA Pass desk at check-in island D</li>
      <li>On <a href="https://www.igapass.com">igapass.com</a></li>
      <li>By phone on <a href="tel:+904441442">+90 444 1 442</a></li>
    </ul>
    <p>The lounge cannot be reached from the international gates.</p>
  tr: |
    <p>Havalimanının iç hat yolcularına ayırdığı özel yolcu salonu, güvenlikten sonra <strong>G
    iskelesindedir</strong>. Haritalarda iskelenin sonuna doğru, G6 ve G7 kapılarının yakınında
    görünür; tabelaları izleyin.</p>
    <h2>Giriş</h2>
    <p>İskele boyunca yürümeden önce ücreti, çalışma saatlerini ve geçerli kartları öğrenin:</p>
    <ul>
      <li>D kontuar adasındaki iGA Pass bankosundan</li>
      <li><a href="https://www.igapass.com">igapass.com</a> adresinden</li>
      <li><a href="tel:+904441442">+90 444 1 442</a> numaralı telefondan</li>
    </ul>
    <p>Dış hat kapılarından bu salona geçiş yoktur.</p>
photoKeys:
  - turkish-tea
updatedAt: "2027-01-09T12:00:00+03:00"
