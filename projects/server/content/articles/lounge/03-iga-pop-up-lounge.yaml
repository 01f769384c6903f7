title:
  en: iGA Pop-up Lounge
  tr: iGA Pop-up Lounge
summary:
  en: International · takes Priority Pass
  tr: Dış hatlar · Priority Pass geçerli
body:
  en: |
    <p>This is the lounge to head for if you have a lounge card and an
    <strong>international</strong> flight.</p>
    <h2>Cards accepted in August 2026</h2>
    <ul>
      <li>Priority Pass</li>
      <li>LoungeKey</li>
      <li>DragonPass</li>
    </ul>
    <p>Turkish Airlines' international lounges do not take Priority Pass.</p>
    <h2>Before you go</h2>
    <p>Check your card's app for directions, opening hours, guest fees and any limit on your stay,
    or ask at the information desk after passport control. Have your card and boarding pass
    ready.</p>
  tr: |
    <p>Özel yolcu salonu kartınız varsa ve <strong>dış hatlardan</strong> uçuyorsanız gideceğiniz
    salon burasıdır.</p>
    <h2>Ağustos 2026'da geçerli kartlar</h2>
    <ul>
      <li>Priority Pass</li>
      <li>LoungeKey</li>
      <li>DragonPass</li>
    </ul>
    <p>Türk Hava Yolları'nın dış hat salonlarında Priority Pass geçmez.</p>
    <h2>Gitmeden önce</h2>
    <p>Salonun yerini, çalışma saatlerini, misafir ücretini ve varsa süre sınırını kartınızın
    uygulamasından öğrenin ya da pasaport kontrolünden sonraki danışmaya sorun. Kartınızı ve biniş
    kartınızı hazır bulundurun.</p>
photoKeys:
  - dining-cafe-latte-art
updatedAt: "2027-01-09T12:00:00+03:00"
