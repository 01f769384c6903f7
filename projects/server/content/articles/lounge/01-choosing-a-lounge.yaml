title:
  en: Which lounge can I use?
  tr: Hangi salona girebilirim?
summary:
  en: By ticket, status, lounge card or payment
  tr: Bilete, statüye ve karta göre seçenekler
body:
  en: |
    <p>You do not need a business ticket: on the international side, you can pay to use <strong>iGA
    Lounge</strong>. The international and domestic areas do not connect, so choose a lounge on your
    own side.</p>
    <h2>International flights</h2>
    <table>
      <thead><tr><th>You have</th><th>Go to</th></tr></thead>
      <tbody>
        <tr><td>Turkish Airlines Business Class</td><td>Business Lounge</td></tr>
        <tr><td>Elite, Elite Plus or Star Alliance Gold</td><td>Miles&amp;Smiles Lounge</td></tr>
        <tr><td>Priority Pass, LoungeKey or DragonPass</td><td>iGA Pop-up Lounge</td></tr>
        <tr><td>iGA Pass, or none of these</td><td>iGA Lounge</td></tr>
      </tbody>
    </table>
    <p>Flying business with another airline? Ask at check-in which lounge it uses. The SkyTeam
    Lounge may have closed.</p>
    <h2>Domestic flights</h2>
    <p>There are two choices: the <strong>Turkish Airlines Domestic Lounge</strong>, which also
    sells entry, and <strong>iGA Lounge Domestic</strong>.</p>
    <p>Access rules change, so confirm with your airline or card provider before you walk over.</p>
  tr: |
    <p>Özel yolcu salonu için business bilet şart değil: dış hatlarda <strong>iGA Lounge</strong>'a
    ücret ödeyerek girebilirsiniz. Dış hatlar ile iç hatlar arasında geçiş olmadığından kendi
    tarafınızdaki bir salonu seçin.</p>
    <h2>Dış hatlar</h2>
    <table>
      <thead><tr><th>Biletiniz veya kartınız</th><th>Salon</th></tr></thead>
      <tbody>
        <tr><td>Türk Hava Yolları Business Class</td><td>Business Lounge</td></tr>
        <tr><td>Elite, Elite Plus veya Star Alliance Gold</td><td>Miles&amp;Smiles Lounge</td></tr>
        <tr><td>Priority Pass, LoungeKey veya DragonPass</td><td>iGA Pop-up Lounge</td></tr>
        <tr><td>iGA Pass ya da hiçbiri</td><td>iGA Lounge</td></tr>
      </tbody>
    </table>
    <p>Başka bir havayoluyla business uçuyorsanız hangi salonu kullanacağınızı kontuarda sorun.
    SkyTeam Lounge kapanmış olabilir.</p>
    <h2>İç hatlar</h2>
    <p>İki seçeneğiniz var: ücretli giriş de sunan <strong>Türk Hava Yolları İç Hatlar
    Lounge</strong> ve <strong>iGA Lounge İç Hatlar</strong>.</p>
    <p>Giriş koşulları değişebilir; salona gitmeden önce havayolunuzdan ya da kartınızı veren
    kuruluştan teyit alın.</p>
photoKeys:
  - lounge-window-seating
updatedAt: "2027-01-09T12:00:00+03:00"
