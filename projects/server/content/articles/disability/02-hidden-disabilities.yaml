title:
  en: Sensory and hidden disabilities
  tr: Duyusal ve görünmeyen engeller
summary:
  en: Quiet rooms, sign language and guide dogs
  tr: Sessiz odalar, işaret dili, rehber köpekler
body:
  en: |
    <p>Pick up a free <strong>sunflower lanyard</strong> at an information desk to show staff that
    you may need more time or help. You need no proof. It does not give priority in queues.</p>
    <h2>Very Special Guest Card</h2>
    <p>If crowds and noise are hard for you or your child, see
    <a href="https://www.istairport.com/en/flights/airport-guides/iga-cares-accessibility">iGA Cares</a>
    for who qualifies and apply online before you travel. The card gives you:</p>
    <ul>
      <li>Quiet rooms near gates <strong>A2, B3 and G6</strong></li>
      <li>Priority screening</li>
      <li>A free buggy ride with one companion</li>
    </ul>
    <h2>Sight</h2>
    <ul>
      <li>Entrances 1, 3 and 7 have tactile paths, and the terminal has floor directories in
      Braille.</li>
      <li>Turkish Airlines carries guide dogs free. Book at least 48 hours ahead.</li>
    </ul>
    <h2>Hearing</h2>
    <p>The airport has induction loops and a sign-language call service. You can also write to it on
    WhatsApp at +90 444 1 442. Save your flight in Leylek and turn on alerts to get gate changes in
    writing.</p>
  tr: |
    <p>Daha fazla zamana ya da desteğe ihtiyaç duyabileceğinizi görevlilere göstermek için
    danışmadan ücretsiz bir <strong>ayçiçeği yaka kartı</strong> alın. Belge istenmez. Bu kart
    sıralarda öncelik sağlamaz.</p>
    <h2>Çok Özel Misafir Kartı</h2>
    <p>Kalabalık ve gürültü sizi ya da çocuğunuzu zorluyorsa kimlerin yararlanabildiğini
    <a href="https://www.istairport.com/en/flights/airport-guides/iga-cares-accessibility">iGA Yanımda</a>
    sayfasından öğrenin ve yolculuktan önce internetten başvurun. Kartın sağladıkları:</p>
    <ul>
      <li><strong>A2, B3 ve G6</strong> kapılarının yakınındaki sessiz odalar</li>
      <li>Öncelikli güvenlik geçişi</li>
      <li>Bir refakatçiyle birlikte ücretsiz buggy</li>
    </ul>
    <h2>Görme engelli yolcular</h2>
    <ul>
      <li>1, 3 ve 7 numaralı girişlerde hissedilebilir yüzeyler, terminalde Braille alfabeli kat
      panoları bulunur.</li>
      <li>Türk Hava Yolları rehber köpekleri ücretsiz taşır. En az 48 saat önceden bildirin.</li>
    </ul>
    <h2>İşitme engelli yolcular</h2>
    <p>Havalimanında indüksiyon döngü sistemi ve işaret diliyle çağrı hizmeti vardır. +90 444 1 442
    numaralı WhatsApp hattına da yazabilirsiniz. Kapı değişikliklerini yazılı olarak almak için
    uçuşunuzu Leylek'te kaydedip bildirimleri açın.</p>
updatedAt: "2027-01-09T12:00:00+03:00"
