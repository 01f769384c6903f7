title:
  en: Miles&Smiles Lounge
  tr: Miles&Smiles Lounge
summary:
  en: International · Elite and Star Alliance Gold
  tr: Dış hatlar · Elite ve Star Alliance Gold
body:
  en: |
    <p>Turkish Airlines' lounge for frequent flyers is on the international side, <strong>upstairs
    opposite gate C1</strong>. After passport control, bear left and follow the signs for the C
    gates.</p>
    <h2>Who can use it</h2>
    <ul>
      <li>Miles&amp;Smiles Elite members</li>
      <li>Miles&amp;Smiles Elite Plus members</li>
      <li>Star Alliance Gold members</li>
    </ul>
    <p>Check that your membership number is on your booking, and ask your airline about bringing a
    guest. Priority Pass is not accepted.</p>
    <h2>When to leave</h2>
    <p>The farthest gates are about 20 minutes away on foot. Turkish Airlines asks you to be at the
    gate 20 minutes before departure, or 30 for the US, UK, Canada and Israel.</p>
  tr: |
    <p>Türk Hava Yolları'nın sık uçan yolculara ayrılan özel yolcu salonu dış hatlarda, <strong>C1
    kapısının karşısında, üst kattadır</strong>. Pasaport kontrolünden sonra sola yönelip C
    kapılarının tabelalarını izleyin.</p>
    <h2>Kimler girebilir?</h2>
    <ul>
      <li>Miles&amp;Smiles Elite üyeleri</li>
      <li>Miles&amp;Smiles Elite Plus üyeleri</li>
      <li>Star Alliance Gold üyeleri</li>
    </ul>
    <p>Üyelik numaranızın rezervasyonunuza işlendiğinden emin olun; misafir hakkınızı havayolunuza
    sorun. Priority Pass geçmez.</p>
    <h2>Ne zaman çıkmalı?</h2>
    <p>En uzak kapılara yürümek yaklaşık 20 dakika sürer. Türk Hava Yolları kalkıştan 20 dakika
    önce; ABD, Birleşik Krallık, Kanada ve İsrail uçuşlarında ise 30 dakika önce kapıda olmanızı
    ister.</p>
photoKeys:
  - lounge-reception
updatedAt: "2027-01-09T12:00:00+03:00"
