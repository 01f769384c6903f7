title:
  en: Prayer rooms
  tr: Mescitler
summary:
  en: Daily prayers, Friday prayer and ihram
  tr: Vakit namazı, cuma namazı ve ihram odaları
body:
  en: |
    <p>There are prayer rooms throughout the terminal, separate for women and men. Follow the signs
    for <strong>Mescit</strong>. The airport counted 44 around 2019, half for each.</p>
    <h2>Friday prayer</h2>
    <ul>
      <li>The prayer room opposite <strong>arrivals door 12</strong></li>
      <li>The airport mosque, outside the terminal</li>
    </ul>
    <p>Both are in the public area. On an international connection, you would have to enter Türkiye
    to reach them.</p>
    <h2>Ihram rooms</h2>
    <p>Pilgrims travelling for Hajj or Umrah can change near gates <strong>D3</strong> and
    <strong>F9</strong>.</p>
  tr: |
    <p>Terminalin her bölümünde kadınlar ve erkekler için ayrı mescitler vardır;
    <strong>Mescit</strong> tabelalarını izleyin. Havalimanının 2019 dolaylarında açıkladığı sayı,
    yarısı kadınlara ait olmak üzere 44'tür.</p>
    <h2>Cuma namazı</h2>
    <ul>
      <li>Gelen yolcu katında, <strong>12 numaralı çıkışın</strong> karşısındaki mescit</li>
      <li>Terminalin dışındaki havalimanı camisi</li>
    </ul>
    <p>İkisi de herkese açık alandadır. Dış hat aktarmasındaysanız buralara gitmek için Türkiye'ye
    giriş yapmanız gerekir.</p>
    <h2>İhram odaları</h2>
    <p>Hac ve umre yolcuları <strong>D3</strong> ve <strong>F9</strong> kapılarının yakınındaki
    odalarda ihram giyebilir.</p>
photoKeys:
  - city-blue-mosque-courtyard
updatedAt: "2027-01-09T12:00:00+03:00"
