title:
  en: iGA Lounge
  tr: iGA Lounge
summary:
  en: International · paid entry, open 24 hours
  tr: Dış hatlar · ücretli giriş, 24 saat açık
body:
  en: |
    <p>The airport's own lounge in international departures is <strong>open 24 hours</strong>. After
    passport control, follow the signs; it should be upstairs, on the way to piers A and B.</p>
    <h2>Ways in</h2>
    <ul>
      <li>Pay for a single visit.</li>
      <li>Use an iGA Pass.</li>
      <li>Fly with a partner airline on a ticket that includes the lounge.</li>
    </ul>
    <p>See <a href="https://www.igapass.com">igapass.com</a> for current prices. If you hold
    Priority Pass, LoungeKey or DragonPass, look at iGA Pop-up Lounge.</p>
    <h2>Inside</h2>
    <ul>
      <li>585 seats across 4,400 m²</li>
      <li>A buffet</li>
      <li>Showers</li>
      <li>Work rooms</li>
      <li>A children's play area</li>
    </ul>
    <p>Leave in good time: the far end of the terminal is a walk of 20 minutes or more.</p>
  tr: |
    <p>Dış hatlar gidiş alanında havalimanının işlettiği özel yolcu salonu <strong>24 saat
    açıktır</strong>. Pasaport kontrolünden sonra tabelaları izleyin; salonun A ve B iskelelerine
    giderken üst katta olduğu belirtiliyor.</p>
    <h2>Nasıl girilir?</h2>
    <ul>
      <li>Tek seferlik giriş ücreti ödeyerek</li>
      <li>iGA Pass ile</li>
      <li>Anlaşmalı bir havayolunun salon hakkı veren biletiyle</li>
    </ul>
    <p>Güncel fiyatlar için <a href="https://www.igapass.com">igapass.com</a> adresine bakın.
    Priority Pass, LoungeKey veya DragonPass kartınız varsa iGA Pop-up Lounge'a göz atın.</p>
    <h2>Salonda neler var?</h2>
    <ul>
      <li>4.400 m²'de 585 kişilik oturma alanı</li>
      <li>Açık büfe</li>
      <li>Duşlar</li>
      <li>Çalışma odaları</li>
      <li>Çocuk oyun alanı</li>
    </ul>
    <p>Salondan vakitlice ayrılın; terminalin öbür ucuna yürümek 20 dakika ya da daha uzun
    sürer.</p>
photoKeys:
  - lounge-atrium-seating
updatedAt: "2027-01-09T12:00:00+03:00"
