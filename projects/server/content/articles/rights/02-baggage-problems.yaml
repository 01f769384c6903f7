title:
  en: Missing or damaged bags
  tr: Kayıp veya hasarlı bagaj
summary:
  en: Report it before you leave the reclaim hall
  tr: Bagaj salonundan çıkmadan bildirin
body:
  en: |
    <p><strong>Stay in the baggage reclaim hall</strong> and report the problem at the office of
    your airline's handling agent there.</p>
    <h2>What to do</h2>
    <ol>
      <li>Check the screens in case the carousel has changed.</li>
      <li>Take your bag tag, boarding pass and ID to the office.</li>
      <li>Get a written report with a reference number, and leave an address and phone number.</li>
      <li>Photograph any damage, and keep receipts for essentials you have to buy.</li>
      <li>Send the airline a written claim.</li>
    </ol>
    <h2>Deadlines for a claim</h2>
    <table>
      <thead><tr><th>Problem</th><th>Claim within</th></tr></thead>
      <tbody>
        <tr><td>Damaged bag</td><td>7 days</td></tr>
        <tr><td>Delayed bag</td><td>Usually 21 days</td></tr>
      </tbody>
    </table>
    <p>Confirm the deadline and the most you can claim with your airline. Turkish Airlines explains
    its process, in Turkish, on its
    <a href="https://www.turkishairlines.com/tr-tr/bilgi-edin/kayip-hasarli-gec-teslim-edilen-bagaj-sorulari">baggage page</a>.</p>
    <p>If you left something on the aircraft, contact the airline rather than the airport.</p>
  tr: |
    <p><strong>Bagaj alım salonundan çıkmayın</strong>; sorunu havayolunuzun salondaki yer
    hizmetleri ofisine bildirin.</p>
    <h2>Ne yapmalı?</h2>
    <ol>
      <li>Bant değişmiş olabilir; önce ekranları kontrol edin.</li>
      <li>Bagaj etiketiniz, biniş kartınız ve kimliğinizle ofise gidin.</li>
      <li>Referans numaralı yazılı bir rapor alın; adresinizi ve telefon numaranızı bırakın.</li>
      <li>Hasarın fotoğrafını çekin, almak zorunda kaldığınız temel ihtiyaçların fişlerini
      saklayın.</li>
      <li>Havayoluna yazılı olarak başvurun.</li>
    </ol>
    <h2>Başvuru süreleri</h2>
    <table>
      <thead><tr><th>Sorun</th><th>Süre</th></tr></thead>
      <tbody>
        <tr><td>Hasarlı bagaj</td><td>7 gün</td></tr>
        <tr><td>Geciken bagaj</td><td>Genellikle 21 gün</td></tr>
      </tbody>
    </table>
    <p>Başvuru süresini ve talep edebileceğiniz en yüksek tutarı havayolunuzdan teyit edin. Türk
    Hava Yolları süreci
    <a href="https://www.turkishairlines.com/tr-tr/bilgi-edin/kayip-hasarli-gec-teslim-edilen-bagaj-sorulari">bagaj sayfasında</a>
    anlatır.</p>
    <p>Uçakta bir eşyanızı unuttuysanız havalimanına değil, havayoluna başvurun.</p>
updatedAt: "2027-01-09T12:00:00+03:00"
