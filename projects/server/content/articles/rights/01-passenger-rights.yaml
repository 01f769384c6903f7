title:
  en: Delays and cancellations
  tr: Gecikme ve iptallerde haklarınız
summary:
  en: Refunds, meals, hotels and compensation
  tr: İade, ikram, konaklama ve tazminat
body:
  en: |
    <p>If your flight is cancelled or you are denied boarding, you can choose <strong>a refund
    within 7 days, the earliest alternative flight, or a flight on a later date</strong>. You can
    also take the refund once a delay reaches 5 hours.</p>
    <p>Türkiye's rules, called SHY-YOLCU, cover every airline leaving the country and Turkish
    carriers flying to it. You need a confirmed booking and must have checked in on time.</p>
    <h2>What to do now</h2>
    <ol>
      <li>Go to the airline's desk and ask for the reason in writing.</li>
      <li>Keep your boarding pass and all receipts.</li>
      <li>Claim from the airline first. If that fails, contact the civil aviation authority, SHGM,
      on <a href="tel:+903122036000">+90 312 203 60 00</a>.</li>
    </ol>
    <h2>Compensation</h2>
    <p>It may be due if you <strong>arrive 3 hours or more late</strong> for technical or
    operational reasons, are denied boarding against your will, or have a flight cancelled with
    under two weeks' notice and no suitable alternative.</p>
    <table>
      <thead><tr><th>Flight</th><th>Amount</th><th>Time limit</th></tr></thead>
      <tbody>
        <tr><td>Domestic</td><td>€100</td><td>2 h</td></tr>
        <tr><td>International, up to 1,500 km</td><td>€250</td><td>2 h</td></tr>
        <tr><td>1,500–3,500 km</td><td>€400</td><td>3 h</td></tr>
        <tr><td>Over 3,500 km</td><td>€600</td><td>4 h</td></tr>
      </tbody>
    </table>
    <p>Amounts are as of July 2026. They may be halved if you are re-routed and your delay on
    arrival is within the time limit. Payment in lira uses the central bank's selling rate on the
    day you are paid.</p>
    <p>No compensation is due in extraordinary circumstances, such as bad weather, a natural
    disaster, a security risk or a strike.</p>
    <h2>Care while you wait</h2>
    <p>Care starts once the delay reaches your flight's time limit above.</p>
    <table>
      <thead><tr><th>Delay</th><th>You get</th></tr></thead>
      <tbody>
        <tr><td>2–3 h</td><td>Drinks</td></tr>
        <tr><td>3–5 h</td><td>Drinks and a meal</td></tr>
        <tr><td>5 h or more</td><td>Further refreshments too</td></tr>
      </tbody>
    </table>
    <p>You are also owed two calls or messages, and a hotel with transfers when a stay is
    needed.</p>
    <h2>Moved to a lower class?</h2>
    <p>You get back the fare difference, plus 30% of the ticket price up to 1,500 km, 50% up to
    3,500 km, or 75% beyond.</p>
    <h2>EU and UK rules</h2>
    <ul>
      <li><strong>EU261</strong> covers flights to Istanbul from the EU or EEA on any airline, and
      flights there from Istanbul on an EU or EEA airline.</li>
      <li><strong>UK261</strong> covers flights to Istanbul from the UK on any airline, and flights
      there from Istanbul on a UK or EU airline.</li>
    </ul>
    <p>Expect to be compensated only once for the same disruption. This page is a summary, not legal
    advice; the <a href="https://web.shgm.gov.tr/doc4/shy-yolcu.pdf">full regulation</a> is in
    Turkish.</p>
  tr: |
    <p>Uçuşunuz iptal edilirse ya da uçağa kabul edilmezseniz <strong>7 gün içinde ücret iadesi, en
    erken alternatif uçuş veya ileri tarihli bir uçuş</strong> arasında seçim yapabilirsiniz.
    Gecikme 5 saati bulduğunda da iade isteyebilirsiniz.</p>
    <p>SHY-YOLCU yönetmeliği, Türkiye'den kalkan bütün uçuşları ve Türk taşıyıcıların Türkiye'ye
    gelen uçuşlarını kapsar. Onaylı bir rezervasyonunuzun olması ve zamanında check-in yaptırmanız
    gerekir.</p>
    <h2>Şimdi ne yapmalı?</h2>
    <ol>
      <li>Havayolunun bankosuna gidin ve aksaklığın nedenini yazılı olarak isteyin.</li>
      <li>Biniş kartınızı ve bütün fişlerinizi saklayın.</li>
      <li>Önce havayoluna başvurun. Sonuç alamazsanız
      <a href="tel:+903122036000">+90 312 203 60 00</a> numarasından Sivil Havacılık Genel
      Müdürlüğüne (SHGM) ulaşın.</li>
    </ol>
    <h2>Tazminat</h2>
    <p>Teknik veya operasyonel nedenlerle <strong>varış yerinize en az 3 saat geç
    ulaşırsanız</strong>, isteğiniz dışında uçağa alınmazsanız veya uçuşunuz iki haftadan az süre
    kala, uygun bir alternatif sunulmadan iptal edilirse tazminat hakkınız doğabilir.</p>
    <table>
      <thead><tr><th>Uçuş</th><th>Tutar</th><th>Süre sınırı</th></tr></thead>
      <tbody>
        <tr><td>İç hat</td><td>100 €</td><td>2 sa</td></tr>
        <tr><td>Dış hat, 1.500 km'ye kadar</td><td>250 €</td><td>2 sa</td></tr>
        <tr><td>1.500–3.500 km</td><td>400 €</td><td>3 sa</td></tr>
        <tr><td>3.500 km üzeri</td><td>600 €</td><td>4 sa</td></tr>
      </tbody>
    </table>
    <p>Tutarlar Temmuz 2026'ya aittir. Başka bir uçuşa aktarılırsanız ve varıştaki gecikme süre
    sınırını aşmazsa tazminat yarıya indirilebilir. Türk lirasıyla ödemede, ödeme günündeki Merkez
    Bankası satış kuru esas alınır.</p>
    <p>Kötü hava koşulları, doğal afet, güvenlik riski veya grev gibi olağanüstü hâllerde tazminat
    ödenmez.</p>
    <h2>Beklerken sunulan hizmetler</h2>
    <p>Bu haklar, gecikme uçuşunuzun yukarıdaki süre sınırına ulaştığında başlar.</p>
    <table>
      <thead><tr><th>Gecikme</th><th>Hakkınız</th></tr></thead>
      <tbody>
        <tr><td>2–3 sa</td><td>İçecek</td></tr>
        <tr><td>3–5 sa</td><td>İçecek ve yemek</td></tr>
        <tr><td>5 sa ve üzeri</td><td>Bunlara ek ikram</td></tr>
      </tbody>
    </table>
    <p>Ayrıca iki telefon görüşmesi veya mesaj, konaklama gerekiyorsa otel ve ulaşım hakkınız
    vardır.</p>
    <h2>Alt sınıfa alındıysanız</h2>
    <p>Ücret farkına ek olarak bilet bedelinin 1.500 km'ye kadar %30'u, 3.500 km'ye kadar %50'si,
    daha uzun uçuşlarda %75'i iade edilir.</p>
    <h2>AB ve Birleşik Krallık kuralları</h2>
    <ul>
      <li><strong>EU261</strong>, AB veya AEA'dan İstanbul'a gelen bütün uçuşları ve AB ya da AEA
      havayollarının İstanbul'dan bu ülkelere uçuşlarını kapsar.</li>
      <li><strong>UK261</strong>, Birleşik Krallık'tan İstanbul'a gelen bütün uçuşları ve Birleşik
      Krallık ya da AB havayollarının İstanbul'dan bu ülkeye uçuşlarını kapsar.</li>
    </ul>
    <p>Aynı aksaklık için genellikle yalnızca bir kez tazminat ödenir. Bu sayfa bir özettir, hukuki
    danışmanlık yerine geçmez; ayrıntılar
    <a href="https://web.shgm.gov.tr/doc4/shy-yolcu.pdf">yönetmeliğin tam metnindedir</a>.</p>
updatedAt: "2027-01-09T12:00:00+03:00"
