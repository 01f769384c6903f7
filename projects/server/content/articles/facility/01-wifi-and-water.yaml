title:
  en: Free Wi-Fi and water
  tr: Ücretsiz Wi-Fi ve su
summary:
  en: Get online and refill your bottle
  tr: İnternete bağlanın, şişenizi doldurun
body:
  en: |
    <p>The airport has <strong>free Wi-Fi</strong>. Sign in by text message or, if your phone cannot
    receive texts here, with your passport number.</p>
    <h2>Getting online</h2>
    <ol>
      <li>Join the airport's network. Check its name on the signs in the terminal.</li>
      <li>If no sign-in page appears, open any website in your browser.</li>
      <li>Sign in with your mobile number or passport number.</li>
    </ol>
    <p>Free access may be limited in time. If Leylek says you are offline while Wi-Fi is connected,
    you probably need to sign in again.</p>
    <p>Flying with Turkish Airlines? Its own network, <strong>TKWIFI</strong>, is free and unlimited
    for its passengers.</p>
    <h2>Drinking water</h2>
    <p>Take an empty bottle through security and fill it for free on the international side:</p>
    <ul>
      <li>Near gates <strong>A2, B1, D2 and F1</strong></li>
      <li>Near the YOTELAIR hotel</li>
    </ul>
  tr: |
    <p>Havalimanında <strong>ücretsiz Wi-Fi</strong> vardır. SMS ile, telefonunuza burada SMS
    gelmiyorsa pasaport numaranızla giriş yapabilirsiniz.</p>
    <h2>Nasıl bağlanılır?</h2>
    <ol>
      <li>Havalimanının ağına bağlanın. Ağın adını terminaldeki tabelalardan kontrol edin.</li>
      <li>Giriş sayfası açılmazsa tarayıcınızda herhangi bir siteyi açın.</li>
      <li>Cep telefonu ya da pasaport numaranızla giriş yapın.</li>
    </ol>
    <p>Ücretsiz kullanım süresi sınırlı olabilir. Wi-Fi'a bağlı olduğunuz hâlde Leylek çevrimdışı
    olduğunuzu söylüyorsa büyük olasılıkla yeniden giriş yapmanız gerekir.</p>
    <p>Türk Hava Yolları ile uçuyorsanız şirketin yolcularına ücretsiz ve sınırsız sunduğu
    <strong>TKWIFI</strong> ağını kullanabilirsiniz.</p>
    <h2>İçme suyu</h2>
    <p>Güvenlikten boş bir şişeyle geçin ve şişenizi dış hatlarda ücretsiz doldurun:</p>
    <ul>
      <li><strong>A2, B1, D2 ve F1</strong> kapılarının yakınında</li>
      <li>YOTELAIR otelinin yakınında</li>
    </ul>
updatedAt: "2027-01-09T12:00:00+03:00"
