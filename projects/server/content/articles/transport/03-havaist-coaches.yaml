title:
  en: Havaist coaches
  tr: Havaist otobüsleri
summary:
  en: Across the city, with room for suitcases
  tr: Valizinizle şehrin dört bir yanına
body:
  en: |
    <p>Coaches leave from <strong>level -2</strong>, the Transport Floor. Take the lifts in front of
    the terminal doors. Choose your coach by its destination, as line numbers have changed over the
    years.</p>
    <h2>Main lines</h2>
    <table>
      <thead><tr><th>To</th><th>Line</th><th>Fare</th></tr></thead>
      <tbody>
        <tr><td>Beşiktaş, Taksim</td><td>HVL-9</td><td>470 TL</td></tr>
        <tr><td>Aksaray</td><td>HVL-1</td><td>470 TL</td></tr>
        <tr><td>Kadıköy</td><td>HVL-6</td><td>468 TL</td></tr>
      </tbody>
    </table>
    <p>Fares are from November 2026, except Kadıköy's, which is from June 2026 and has probably
    risen. Allow roughly 60–90 minutes to Taksim or Aksaray and 90–120 to Kadıköy. The Taksim line
    runs about 30 times a day and also calls at 4. Levent.</p>
    <p>The Sultanahmet line (HVİST-11, 420 TL in November 2026) may have been withdrawn, so ask
    before you wait for it. Aksaray is the other stop for the old city.</p>
    <h2>Other lines</h2>
    <table>
      <thead><tr><th>To</th><th>Line</th></tr></thead>
      <tbody>
        <tr><td>Sabiha Gökçen Airport</td><td>HVİST-13</td></tr>
        <tr><td>Esenler coach station</td><td>HVL-3</td></tr>
        <tr><td>Merter, Bakırköy</td><td>HVL-4</td></tr>
        <tr><td>Beylikdüzü</td><td>HVL-2</td></tr>
        <tr><td>Bahçeşehir, Avcılar</td><td>HVL-7</td></tr>
        <tr><td>Halkalı</td><td>HVL-8</td></tr>
        <tr><td>Arnavutköy</td><td>HVİST-5A</td></tr>
        <tr><td>Çatalca, Silivri</td><td>HVİST-7</td></tr>
      </tbody>
    </table>
    <h2>Paying and luggage</h2>
    <ul>
      <li>Pay by bank card on board, by QR code in the Havaist app, or in cash at the counter. Do
      not count on using an İstanbulkart.</li>
      <li>Under the terms published around 2021, two bags are included (30 kg limit) and under-5s
      ride free.</li>
      <li>Coming to the airport, coaches set down at departures entrances 1–4.</li>
    </ul>
    <p>For timetables, see <a href="https://www.hava.ist">hava.ist</a> or call
    <a href="tel:+908508883334">+90 850 888 33 34</a>.</p>
  tr: |
    <p>Otobüsler <strong>-2. kattaki</strong> Ulaşım Katı'ndan kalkar. Terminalin önündeki
    asansörlerle inebilirsiniz. Hat numaraları zaman içinde değiştiği için otobüsünüzü gideceği yere
    bakarak seçin.</p>
    <h2>Ana hatlar</h2>
    <table>
      <thead><tr><th>Yön</th><th>Hat</th><th>Ücret</th></tr></thead>
      <tbody>
        <tr><td>Beşiktaş, Taksim</td><td>HVL-9</td><td>470 TL</td></tr>
        <tr><td>Aksaray</td><td>HVL-1</td><td>470 TL</td></tr>
        <tr><td>Kadıköy</td><td>HVL-6</td><td>468 TL</td></tr>
      </tbody>
    </table>
    <p>Ücretler Kasım 2026'ya aittir; Kadıköy ücreti ise Haziran 2026 tarihlidir ve büyük olasılıkla
    artmıştır. Taksim veya Aksaray için yaklaşık 60–90, Kadıköy için 90–120 dakika ayırın. Taksim
    hattı günde yaklaşık 30 sefer yapar ve 4. Levent'te de durur.</p>
    <p>Sultanahmet hattı (HVİST-11, Kasım 2026'da 420 TL) kaldırılmış olabilir; beklemeden önce
    görevliye sorun. Tarihî Yarımada için diğer seçenek Aksaray'dır.</p>
    <h2>Diğer hatlar</h2>
    <table>
      <thead><tr><th>Yön</th><th>Hat</th></tr></thead>
      <tbody>
        <tr><td>Sabiha Gökçen Havalimanı</td><td>HVİST-13</td></tr>
        <tr><td>Esenler Otogarı</td><td>HVL-3</td></tr>
        <tr><td>Merter, Bakırköy</td><td>HVL-4</td></tr>
        <tr><td>Beylikdüzü</td><td>HVL-2</td></tr>
        <tr><td>Bahçeşehir, Avcılar</td><td>HVL-7</td></tr>
        <tr><td>Halkalı</td><td>HVL-8</td></tr>
        <tr><td>Arnavutköy</td><td>HVİST-5A</td></tr>
        <tr><td>Çatalca, Silivri</td><td>HVİST-7</td></tr>
      </tbody>
    </table>
    <h2>Ödeme ve bagaj</h2>
    <ul>
      <li>Araçta banka kartıyla, Havaist uygulamasındaki karekodla ya da gişede nakit
      ödeyebilirsiniz. İstanbulkart geçmeyebilir.</li>
      <li>2021 dolaylarında yayımlanan koşullara göre iki parça bagaj ücrete dahildir (sınır 30 kg);
      5 yaşından küçük çocuklar ücret ödemez.</li>
      <li>Havalimanına gelen otobüsler, yolcuları 1–4 numaralı giden yolcu girişlerinde
      indirir.</li>
    </ul>
    <p>Sefer saatleri için <a href="https://www.hava.ist">hava.ist</a> adresine bakın ya da
    <a href="tel:+908508883334">+90 850 888 33 34</a> numarasını arayın.</p>
mapPoints:
  - lat: 41.25895
    lng: 28.7426
    label:
      en: Havaist coaches, level -2
      tr: Havaist otobüsleri, -2. kat
  - lat: 41.261
    lng: 28.7425
    label:
      en: Terminal
      tr: Terminal
updatedAt: "2027-01-09T12:00:00+03:00"
