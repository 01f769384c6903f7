title:
  en: Turkish Airlines Business
  tr: THY Business Lounge
summary:
  en: International · for Business Class tickets
  tr: Dış hatlar · Business Class yolcularına
body:
  en: |
    <p>Turkish Airlines' lounge for international <strong>Business Class</strong> passengers is near
    the <strong>E gates</strong>. After passport control, bear right and follow the signs.</p>
    <h2>Who can use it</h2>
    <p>A Business Class boarding pass from Turkish Airlines or another Star Alliance airline should
    admit you; confirm at check-in. If you have status but an economy ticket, use the
    Miles&amp;Smiles Lounge. Priority Pass is not accepted.</p>
    <h2>Inside</h2>
    <p>The lounge opened with 765 seats and 13 private suites with showers. Ask at reception who
    qualifies for a suite. It is generally reported to stay open all night.</p>
  tr: |
    <p>Türk Hava Yolları'nın dış hat <strong>Business Class</strong> yolcularına ayrılan özel yolcu
    salonu <strong>E kapılarının</strong> yakınındadır. Pasaport kontrolünden sonra sağa yönelip
    tabelaları izleyin.</p>
    <h2>Kimler girebilir?</h2>
    <p>Türk Hava Yolları'nın ya da başka bir Star Alliance üyesinin Business Class biniş kartı
    genellikle yeterlidir; kontuarda teyit edin. Statünüz var ama biletiniz ekonomi sınıfıysa
    Miles&amp;Smiles Lounge'u kullanın. Priority Pass geçmez.</p>
    <h2>Salonda neler var?</h2>
    <p>Salon, 765 kişilik oturma alanı ve duşlu 13 özel süitle açılmıştır. Süitlerden kimlerin
    yararlanabildiğini resepsiyona sorun. Salonun gece boyunca da açık olduğu belirtiliyor.</p>
photoKeys:
  - lounge-dining-room
  - aviation-turkish-airlines-787
updatedAt: "2027-01-09T12:00:00+03:00"
