title:
  en: Smoking terraces
  tr: Sigara terasları
summary:
  en: By gates B1 and F8, after passport control
  tr: Dış hatlarda, B1 ve F8 kapılarının yanında
body:
  en: |
    <p>After passport control, you can smoke on the terraces by gates <strong>B1</strong> and
    <strong>F8</strong>. The signs say <strong>Teras / Terrace</strong>, so do not look for the word
    "smoking".</p>
    <h2>Which is closer?</h2>
    <table>
      <thead><tr><th>Your gate</th><th>Terrace</th></tr></thead>
      <tbody>
        <tr><td>A, B, C or D</td><td>By B1</td></tr>
        <tr><td>E or F</td><td>By F8</td></tr>
      </tbody>
    </table>
    <p>Check your boarding time first: crossing the terminal takes 20 minutes or more.</p>
    <h2>Domestic flights</h2>
    <p>These terraces cannot be reached from the G gates. Ask staff before you go through
    security.</p>
  tr: |
    <p>Pasaport kontrolünden sonra <strong>B1</strong> ve <strong>F8</strong> kapılarının yanındaki
    teraslarda sigara içebilirsiniz. Tabelalarda "sigara" değil, <strong>Teras / Terrace</strong>
    yazar.</p>
    <h2>Hangisi daha yakın?</h2>
    <table>
      <thead><tr><th>Kapınız</th><th>Teras</th></tr></thead>
      <tbody>
        <tr><td>A, B, C veya D</td><td>B1 yanı</td></tr>
        <tr><td>E veya F</td><td>F8 yanı</td></tr>
      </tbody>
    </table>
    <p>Önce biniş saatinizi kontrol edin; terminali bir uçtan öbür uca yürümek 20 dakika ya da daha
    uzun sürer.</p>
    <h2>İç hatlar</h2>
    <p>G kapılarından bu teraslara geçiş yoktur. Güvenlikten geçmeden önce görevlilere danışın.</p>
updatedAt: "2027-01-09T12:00:00+03:00"
