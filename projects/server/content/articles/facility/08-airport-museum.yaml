title:
  en: Airport museum
  tr: Havalimanı müzesi
summary:
  en: An exhibition without leaving the terminal
  tr: Terminalden çıkmadan sergi gezin
body:
  en: |
    <p>With an hour to spare before an international flight, visit the Istanbul Airport Museum. It
    is <strong>after passport control, upstairs behind the duty-free shops</strong>, so connecting
    passengers can go without entering Türkiye.</p>
    <h2>Planning a visit</h2>
    <ul>
      <li>The museum covers 1,000 m².</li>
      <li>When it opened in 2020, the hours were 09:00–21:00 and under-8s went free.</li>
      <li>Expect an entry fee. Ask at an information desk for today's hours and price.</li>
    </ul>
    <p>Keep about 20 minutes in hand for the walk to a far gate.</p>
  tr: |
    <p>Dış hat uçuşunuzdan önce bir saatiniz varsa İstanbul Havalimanı Müzesi'ni gezin. Müze
    <strong>pasaport kontrolünden sonra, duty free mağazalarının arkasında, üst kattadır</strong>;
    aktarma yolcuları Türkiye'ye giriş yapmadan ziyaret edebilir.</p>
    <h2>Ziyaret bilgileri</h2>
    <ul>
      <li>Müze 1.000 m²'lik bir alana yayılır.</li>
      <li>2020'de açıldığında ziyaret saatleri 09:00–21:00 idi ve 8 yaşından küçüklerden ücret
      alınmıyordu.</li>
      <li>Girişin ücretli olduğunu hesaba katın. Güncel saatleri ve ücreti danışmaya sorun.</li>
    </ul>
    <p>Kapınız uzaktaysa yürümek için yaklaşık 20 dakika ayırın.</p>
updatedAt: "2027-01-09T12:00:00+03:00"
