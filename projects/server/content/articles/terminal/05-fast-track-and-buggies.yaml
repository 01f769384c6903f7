title:
  en: Fast Track and buggies
  tr: Hızlı geçiş ve buggy
summary:
  en: Shorter queues and a ride towards the gate
  tr: Daha az sıra, daha az yürüyüş
body:
  en: |
    <p>The airport sells its time-saving services as <strong>iGA Pass</strong>. Buy them at
    <a href="https://www.igapass.com">igapass.com</a> or at a desk: check-in island D, check-in
    island M, or beside the information desk after passport control.</p>
    <h2>What you can book</h2>
    <ul>
      <li><strong>Fast Track:</strong> priority lanes at entrances 1, 3 and 7, and at passport
      control for departures, arrivals and transfers.</li>
      <li><strong>Buggy:</strong> a ride between set stops in the terminal.</li>
      <li><strong>Meet &amp; Greet:</strong> an escort through departure, arrival or transfer. Book
      ahead. It cost about €207.50 plus VAT in late 2026.</li>
    </ul>
    <h2>Aged 65 or over?</h2>
    <p>Under the terms published around 2024, Fast Track and the set-route buggy are
    <strong>free</strong>, and Meet &amp; Greet and iGA Sleepod are 35% cheaper. Ask at an iGA Pass
    desk with your ID.</p>
  tr: |
    <p>Havalimanı, zaman kazandıran hizmetlerini <strong>iGA Pass</strong> adıyla satar. Bunları
    <a href="https://www.igapass.com">igapass.com</a> adresinden ya da D kontuar adasındaki, M
    kontuar adasındaki veya pasaport kontrolünden sonraki danışmanın yanındaki bankodan
    alabilirsiniz.</p>
    <h2>Hizmetler</h2>
    <ul>
      <li><strong>Hızlı geçiş (Fast Track):</strong> 1, 3 ve 7 numaralı girişlerde; gidiş, geliş ve
      aktarma pasaport kontrolünde öncelikli geçiş.</li>
      <li><strong>Buggy:</strong> terminalde belirli duraklar arasında araçla ulaşım.</li>
      <li><strong>Karşılama ve uğurlama (Meet &amp; Greet):</strong> gidişte, gelişte veya aktarmada
      size eşlik eden bir görevli. Önceden rezervasyon yaptırın. Ücreti 2026 sonlarında yaklaşık
      207,50 € + KDV idi.</li>
    </ul>
    <h2>65 yaş ve üzeri yolcular</h2>
    <p>2024 dolaylarında yayımlanan koşullara göre hızlı geçiş ve sabit güzergâhlı buggy
    <strong>ücretsiz</strong>, Meet &amp; Greet ve iGA Sleepod %35 indirimlidir. Kimliğinizle bir
    iGA Pass bankosuna başvurun.</p>
updatedAt: "2027-01-09T12:00:00+03:00"
