title:
  en: At the airport with children
  tr: Çocuklarla terminalde
summary:
  en: Play areas, baby care and pushchairs
  tr: Oyun alanları, bebek bakımı ve pusetler
body:
  en: |
    <p>Look for the <strong>family lanes</strong> at security and the pushchair station just after
    it. A far gate is about 20 minutes away at an adult's pace, so leave longer for small legs.</p>
    <h2>Play areas</h2>
    <p>Each of the five piers has one. On the international side they are near gates <strong>A6, B4,
    D2 and F9</strong>; the domestic one is in pier G.</p>
    <h2>Feeding and changing</h2>
    <ul>
      <li>There are 13 baby-care rooms: two in each pier, and one each in the check-in, transfer and
      arrivals areas.</li>
      <li>Every toilet block has a family room.</li>
      <li>You can take baby food over 100 ml through security, enough for the journey, as long as
      the baby is flying.</li>
    </ul>
    <h2>If you lose sight of your child</h2>
    <p>Go to the nearest information desk at once. Staff will make an announcement for a child aged
    15 or under. The airport's 24-hour line is <a href="tel:+904441442">+90 444 1 442</a>.</p>
  tr: |
    <p>Güvenlikte <strong>aile geçişlerini</strong> kullanın; puset noktası güvenliğin hemen
    ardındadır. Uzak kapılara yürümek yetişkin adımıyla yaklaşık 20 dakika sürer; çocuklarla daha fazla zaman
    ayırın.</p>
    <h2>Oyun alanları</h2>
    <p>Beş iskelenin her birinde bir oyun alanı vardır. Dış hatlardakiler <strong>A6, B4, D2 ve
    F9</strong> kapılarının yakınında, iç hatlardaki ise G iskelesindedir.</p>
    <h2>Besleme ve alt değiştirme</h2>
    <ul>
      <li>Her iskelede ikişer; check-in, aktarma ve geliş alanlarında birer tane olmak üzere 13
      bebek bakım odası bulunur.</li>
      <li>Her tuvalet grubunda bir aile odası vardır.</li>
      <li>Bebeğiniz sizinle uçuyorsa yolculuğa yetecek kadar mamayı, 100 ml'yi aşsa da güvenlikten
      geçirebilirsiniz.</li>
    </ul>
    <h2>Çocuğunuzu gözden kaybederseniz</h2>
    <p>Hemen en yakın danışmaya gidin. Görevliler 15 yaş ve altındaki çocuklar için anons yapar.
    Havalimanının 24 saat açık hattı: <a href="tel:+904441442">+90 444 1 442</a>.</p>
photoKeys:
  - shop-toys-teddy-bear
  - shop-toys
updatedAt: "2027-01-09T12:00:00+03:00"
