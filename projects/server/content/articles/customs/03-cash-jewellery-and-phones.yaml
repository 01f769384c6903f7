title:
  en: Cash, jewellery and phones
  tr: Nakit, ziynet ve telefon
summary:
  en: What to declare and when to register
  tr: Beyan sınırları ve IMEI kaydı
body:
  en: |
    <p>When you leave Türkiye, declare foreign cash worth more than <strong>€10,000</strong>, or
    lira above <strong>185,000 TL</strong> (March 2025 limits).</p>
    <h2>Bringing cash in</h2>
    <p>You need not declare it, but you must answer truthfully if asked: the fine is 10% of any sum
    you do not disclose. Loans, gifts and inheritances have to come through a bank.</p>
    <h2>Jewellery</h2>
    <p>Personal jewellery worth up to <strong>US$15,000</strong> can be taken in or out, according
    to undated official guidance. To take out more, show that you declared it on entry or bought it
    in Türkiye.</p>
    <h2>Phones from abroad</h2>
    <ul>
      <li>You may bring in one phone every three calendar years free of customs duty, for use on
      lines registered in your name.</li>
      <li>An unregistered phone stops working on Turkish networks <strong>120 days</strong> after
      entry.</li>
      <li>Register it through e-Devlet. The fee was <strong>54,258 TL in 2026</strong> and is
      revised each January.</li>
    </ul>
    <p>Visitors on a short stay or using roaming should not need to register.</p>
    <p>See the government's <a href="https://gumrukrehberi.gov.tr">customs guide</a>, in Turkish,
    for the current rules.</p>
  tr: |
    <p>Türkiye'den çıkarken <strong>10.000 €</strong> karşılığını aşan dövizi ya da <strong>185.000
    TL</strong>'yi aşan Türk lirasını beyan edin (Mart 2025 sınırları).</p>
    <h2>Ülkeye nakit getirirken</h2>
    <p>Beyan zorunluluğu yoktur; ancak sorulduğunda doğru yanıt vermeniz gerekir. Açıklanmayan
    tutarın %10'u kadar ceza kesilir. Borç, hediye ve miras paraları banka yoluyla
    getirilmelidir.</p>
    <h2>Ziynet eşyası</h2>
    <p>Tarihi belirtilmeyen resmî bilgiye göre, değeri <strong>15.000 ABD dolarını</strong> aşmayan
    kişisel ziynet eşyasını ülkeye getirebilir ve ülkeden çıkarabilirsiniz. Fazlasını çıkarmak için
    girişte beyan ettiğinizi ya da Türkiye'den satın aldığınızı belgelemeniz gerekir.</p>
    <h2>Yurt dışından getirilen telefonlar</h2>
    <ul>
      <li>Kendi adınıza kayıtlı hatlarda kullanmak üzere üç takvim yılında bir telefonu gümrük
      vergisi ödemeden getirebilirsiniz.</li>
      <li>Kaydedilmeyen telefon, girişten <strong>120 gün</strong> sonra Türkiye'deki şebekelere
      kapanır.</li>
      <li>Kayıt e-Devlet üzerinden yapılır. Harç <strong>2026'da 54.258 TL</strong> idi; tutar her
      ocak ayında güncellenir.</li>
    </ul>
    <p>Kısa süre kalan ya da yurt dışı hattını kullanan ziyaretçilerin genellikle kayıt yaptırması
    gerekmez.</p>
    <p>Güncel kurallar için resmî <a href="https://gumrukrehberi.gov.tr">Gümrük Rehberi</a> sitesine
    bakın.</p>
updatedAt: "2027-01-09T12:00:00+03:00"
