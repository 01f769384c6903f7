title:
  en: City buses
  tr: İETT otobüsleri
summary:
  en: İETT lines to metro and rail stations
  tr: Metro ve Marmaray bağlantılı hatlar
body:
  en: |
    <p>İETT city buses leave from <strong>level -2</strong>, the Transport Floor. Take the lifts in
    front of the terminal doors. They suit travellers with time to spare and little luggage: expect
    roughly 60–100 minutes.</p>
    <h2>Lines</h2>
    <table>
      <thead><tr><th>Line</th><th>To</th></tr></thead>
      <tbody>
        <tr><td>H-1</td><td>Mahmutbey metro</td></tr>
        <tr><td>H-2</td><td>Mecidiyeköy</td></tr>
        <tr><td>H-3</td><td>Halkalı Marmaray</td></tr>
        <tr><td>H-6</td><td>Yunus Emre Mahallesi</td></tr>
        <tr><td>H-8</td><td>Hacıosman metro</td></tr>
      </tbody>
    </table>
    <p>The list is from 2024, so check at the stop. An H-9 to Cevizlibağ may also run. For the city
    centre, the H-2 is the most useful.</p>
    <h2>Paying</h2>
    <p>Have an İstanbulkart or a contactless bank card ready; do not expect to pay in cash. In July
    2026 the İstanbulkart itself cost 165 TL, and a standard city ride was 46.20 TL with it or 65 TL
    by bank card. Airport lines may charge more.</p>
  tr: |
    <p>İETT otobüsleri <strong>-2. kattaki</strong> Ulaşım Katı'ndan kalkar. Terminalin önündeki
    asansörlerle inebilirsiniz. Vakti bol, bagajı az olan yolcular için uygundur; yolculuk yaklaşık
    60–100 dakika sürer.</p>
    <h2>Hatlar</h2>
    <table>
      <thead><tr><th>Hat</th><th>Yön</th></tr></thead>
      <tbody>
        <tr><td>H-1</td><td>Mahmutbey Metro</td></tr>
        <tr><td>H-2</td><td>Mecidiyeköy</td></tr>
        <tr><td>H-3</td><td>Halkalı Marmaray</td></tr>
        <tr><td>H-6</td><td>Yunus Emre Mahallesi</td></tr>
        <tr><td>H-8</td><td>Hacıosman Metro</td></tr>
      </tbody>
    </table>
    <p>Liste 2024'e aittir; güncel hatları durakta kontrol edin. H-9 Cevizlibağ hattı da çalışıyor
    olabilir. Şehir merkezi için en kullanışlı hat H-2'dir.</p>
    <h2>Ödeme</h2>
    <p>İstanbulkart'ınızı ya da temassız banka kartınızı hazır bulundurun; nakit kabul
    edilmeyebilir. Temmuz 2026'da İstanbulkart'ın bedeli 165 TL, şehir içi tam bilet bu kartla 46,20
    TL, banka kartıyla 65 TL idi. Havalimanı hatlarında ücret daha yüksek olabilir.</p>
mapPoints:
  - lat: 41.2588
    lng: 28.7426
    label:
      en: City buses, level -2
      tr: İETT otobüsleri, -2. kat
  - lat: 41.261
    lng: 28.7425
    label:
      en: Terminal
      tr: Terminal
updatedAt: "2027-01-09T12:00:00+03:00"
