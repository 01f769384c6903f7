title:
  en: Turkish Airlines Domestic
  tr: THY İç Hatlar Lounge
summary:
  en: Domestic · own entrance, open 24 hours
  tr: İç hatlar · ayrı girişli, 24 saat açık
body:
  en: |
    <p>Turkish Airlines' domestic lounge is <strong>open 24 hours</strong> and has its own entrance
    from outside the terminal. If you are already through security, take the lift near <strong>gate
    G6</strong>.</p>
    <h2>Two sections</h2>
    <table>
      <thead><tr><th>Section</th><th>Paid entry</th></tr></thead>
      <tbody>
        <tr><td>Business</td><td>No</td></tr>
        <tr><td>Miles&amp;Smiles</td><td>Yes</td></tr>
      </tbody>
    </table>
    <p>Ask Turkish Airlines whether your ticket or status includes entry, and for the current price
    if it does not.</p>
    <h2>Boarding</h2>
    <p>Buses take passengers from the lounge to the aircraft. This and the entrances were last
    confirmed in 2019, so ask at reception how and when your flight boards.</p>
  tr: |
    <p>Türk Hava Yolları'nın iç hatlar özel yolcu salonu <strong>24 saat açıktır</strong> ve
    terminalin dışından ayrı bir girişi vardır. Güvenlikten geçtiyseniz <strong>G6
    kapısının</strong> yakınındaki asansörü kullanın.</p>
    <h2>İki bölüm</h2>
    <table>
      <thead><tr><th>Bölüm</th><th>Ücretli giriş</th></tr></thead>
      <tbody>
        <tr><td>Business</td><td>Yok</td></tr>
        <tr><td>Miles&amp;Smiles</td><td>Var</td></tr>
      </tbody>
    </table>
    <p>Biletinizin veya statünüzün giriş hakkı verip vermediğini, vermiyorsa güncel ücreti Türk Hava
    Yolları'na sorun.</p>
    <h2>Uçağa biniş</h2>
    <p>Yolcular salondan uçağa otobüsle götürülür. Bu uygulama ve giriş bilgileri en son 2019'da
    doğrulanmıştır; binişin nasıl ve ne zaman yapılacağını resepsiyona sorun.</p>
photoKeys:
  - turkish-breakfast
updatedAt: "2027-01-09T12:00:00+03:00"
