title:
  en: Duty stamp (departure fee)
  tr: Yurt dışı çıkış harcı (harç pulu)
summary:
  en: The stamp has gone, but the fee remains
  tr: Pul kalktı, harç ödemesi sürüyor
body:
  en: |
    <p>Only <strong>Turkish citizens leaving on a Turkish passport</strong> pay this fee. Foreign
    nationals do not.</p>
    <p>It was <strong>1,250 TL in 2026</strong>. The amount is revised each January, so check
    <a href="https://dijital.gib.gov.tr">dijital.gib.gov.tr</a> before you pay.</p>
    <h2>There is no stamp to buy</h2>
    <p>The paper stamp was abolished on 1 January 2025, though some guides still mention it. Your
    payment is now checked electronically as you leave the country.</p>
    <h2>How to pay</h2>
    <ul>
      <li>Online at dijital.gib.gov.tr or in the GİB Mobil app</li>
      <li>Through a partner bank's app, website, cash machine or branch</li>
      <li>At a PTT post office or a tax office</li>
      <li>At the airport's payment points, just before passport control</li>
    </ul>
    <p>Paying before you set off saves a queue. Keep the receipt.</p>
    <h2>Who is exempt</h2>
    <ul>
      <li>Children under 7</li>
      <li>People who hold a foreign residence permit on the day they leave</li>
      <li>Crew of commercial transport</li>
      <li>People travelling to Northern Cyprus on an ID card</li>
      <li>Holders of a border pass (pasavan)</li>
    </ul>
    <p>The exemptions are as published in September 2025.</p>
  tr: |
    <p>Bu harcı yalnızca <strong>Türk pasaportuyla yurt dışına çıkan Türk vatandaşları</strong>
    öder. Yabancı uyruklu yolcular ödemez.</p>
    <p>Harç <strong>2026'da 1.250 TL</strong> idi. Tutar her ocak ayında güncellenir; ödemeden önce
    <a href="https://dijital.gib.gov.tr">dijital.gib.gov.tr</a> adresinden kontrol edin.</p>
    <h2>Artık pul alınmıyor</h2>
    <p>Bazı rehberlerde hâlâ adı geçse de basılı harç pulu 1 Ocak 2025'te kaldırıldı. Ödemeniz artık
    ülkeden çıkışta elektronik olarak kontrol ediliyor.</p>
    <h2>Nasıl ödenir?</h2>
    <ul>
      <li>dijital.gib.gov.tr adresinden ya da GİB Mobil uygulamasından</li>
      <li>Anlaşmalı bankaların uygulamasından, internet şubesinden, ATM'sinden veya şubesinden</li>
      <li>PTT şubelerinden ya da vergi dairelerinden</li>
      <li>Havalimanında, pasaport kontrolünün hemen öncesindeki ödeme noktalarından</li>
    </ul>
    <p>Yola çıkmadan öderseniz sıra beklemezsiniz. Dekontu saklayın.</p>
    <h2>Kimler muaf?</h2>
    <ul>
      <li>7 yaşını doldurmamış çocuklar</li>
      <li>Çıkış tarihinde yurt dışında oturma izni bulunanlar</li>
      <li>Ticari taşıtların mürettebatı</li>
      <li>Kuzey Kıbrıs'a kimlik kartıyla gidenler</li>
      <li>Pasavanla çıkış yapanlar</li>
    </ul>
    <p>Muafiyetler Eylül 2025'te yayımlandığı şekliyle verilmiştir.</p>
updatedAt: "2027-01-09T12:00:00+03:00"
