title:
  en: Arriving in Istanbul
  tr: İstanbul'a varış
summary:
  en: From the aircraft to the arrivals hall
  tr: Uçaktan gelen yolcu salonuna adım adım
body:
  en: |
    <p>Passport control, baggage reclaim and customs are all on <strong>level 0</strong>. As an
    estimate, you will reach the arrivals hall 40–80 minutes after an international flight lands, or
    25–45 minutes after a domestic one.</p>
    <h2>From abroad</h2>
    <ol>
      <li><strong>Passport control.</strong> Turkish citizens and other eligible travellers can use
      the e-gates. If you need an e-Visa, get it at <a href="https://evisa.gov.tr">evisa.gov.tr</a>
      before you fly.</li>
      <li><strong>Baggage reclaim.</strong> Your carousel is on your flight's page and the airport's
      screens. Its number may end in a letter.</li>
      <li><strong>Customs.</strong> Take the green channel with nothing to declare, or the red one
      if you have dutiable goods or are unsure.</li>
    </ol>
    <p>From a domestic flight, go straight to baggage reclaim.</p>
    <h2>Bag missing or damaged?</h2>
    <p>Report it at the office of your airline's handling agent <strong>before you leave the reclaim
    hall</strong>.</p>
    <h2>Onward travel</h2>
    <p>Taxis wait outside the exits. Coaches and buses leave from level -2, and the metro station is
    beyond the car park.</p>
  tr: |
    <p>Pasaport kontrolü, bagaj alımı ve gümrük <strong>0. kattadır</strong>. Gelen yolcu salonuna
    dış hatlarda inişten tahminen 40–80, iç hatlarda 25–45 dakika sonra çıkarsınız.</p>
    <h2>Yurt dışından geliyorsanız</h2>
    <ol>
      <li><strong>Pasaport kontrolü.</strong> Türk vatandaşları ve koşulları sağlayan diğer yolcular
      elektronik geçişleri kullanabilir. e-Vize gerekiyorsa uçuştan önce
      <a href="https://evisa.gov.tr">evisa.gov.tr</a> adresinden alın.</li>
      <li><strong>Bagaj alımı.</strong> Bant numaranız uçuşunuzun sayfasında ve havalimanı
      ekranlarında yazar. Numaranın sonunda bir harf olabilir.</li>
      <li><strong>Gümrük.</strong> Beyan edecek eşyanız yoksa yeşil hattan; vergiye tabi eşyanız
      varsa ya da emin değilseniz kırmızı hattan geçin.</li>
    </ol>
    <p>İç hat uçuşuyla geldiyseniz doğrudan bagaj alım salonuna gidin.</p>
    <h2>Bagajınız çıkmadıysa ya da hasarlıysa</h2>
    <p><strong>Bagaj alım salonundan çıkmadan önce</strong> havayolunuzun yer hizmetleri ofisine
    bildirin.</p>
    <h2>Şehre ulaşım</h2>
    <p>Taksiler çıkışların önünde bekler. Havaist ve İETT otobüsleri -2. kattan kalkar; metro
    istasyonu otoparkın arkasındadır.</p>
photoKeys:
  - airport-terminal-aerial
updatedAt: "2027-01-09T12:00:00+03:00"
