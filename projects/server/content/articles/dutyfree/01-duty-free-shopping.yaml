title:
  en: Duty-free shopping
  tr: Duty free alışverişi
summary:
  en: Open 24 hours, just past passport control
  tr: Pasaport kontrolünden sonra, 24 saat açık
body:
  en: |
    <p>The main duty-free shops are in the <strong>Bosphorus zone</strong>, straight after passport
    control, and are listed as open 24 hours. You need an international boarding pass: the domestic
    gates are in a separate area.</p>
    <h2>Where to look</h2>
    <p>The duty-free area covers about 53,000 m². Unifree runs it, and ATÜ operates many of the
    boutiques.</p>
    <ul>
      <li><strong>Bosphorus zone:</strong> the main Unifree stores, the luxury boutiques and Old
      Bazaar.</li>
      <li><strong>On the way to piers A, B and F:</strong> high-street fashion, luggage and
      books.</li>
      <li><strong>Piers B and F:</strong> more duty-free shops, closer to the gates.</li>
    </ul>
    <h2>Before you pay</h2>
    <ul>
      <li><strong>Check your gate.</strong> The farthest are about a 20-minute walk from the
      shops.</li>
      <li><strong>Check your allowance.</strong> The limits that count are those of the country you
      are flying to.</li>
      <li><strong>Changing planes again?</strong> Ask at the till whether liquids over 100 ml will
      pass security there, and keep the bag sealed with the receipt inside.</li>
    </ul>
    <h2>On arrival</h2>
    <p>Coming from abroad, you can shop at Unifree in the international arrivals area before you go
    through customs. There is an electronics shop too, which passengers who stay in transit cannot
    reach.</p>
    <p>What you buy counts towards your Turkish limits: see <strong>Customs allowances</strong>,
    under Info.</p>
  tr: |
    <p>Ana duty free mağazaları, pasaport kontrolünün hemen ardındaki <strong>Boğaz
    bölgesindedir</strong> ve 24 saat açık olarak duyurulmuştur. Alışveriş için dış hat biniş kartı
    gerekir; iç hat kapıları ayrı bir alandadır.</p>
    <h2>Nerede ne var?</h2>
    <p>Gümrüksüz alışveriş alanı yaklaşık 53.000 m²'dir. Alanı Unifree, butiklerin birçoğunu ise ATÜ
    işletir.</p>
    <ul>
      <li><strong>Boğaz bölgesi:</strong> ana Unifree mağazaları, lüks butikler ve Old Bazaar.</li>
      <li><strong>A, B ve F iskelelerine giderken:</strong> hazır giyim, valiz ve kitap.</li>
      <li><strong>B ve F iskeleleri:</strong> kapılara daha yakın duty free mağazaları.</li>
    </ul>
    <h2>Ödemeden önce</h2>
    <ul>
      <li><strong>Kapınızı kontrol edin.</strong> En uzak kapılar mağazalara yürüyerek yaklaşık 20
      dakikadır.</li>
      <li><strong>Limitinizi öğrenin.</strong> Gideceğiniz ülkenin gümrük limitleri geçerlidir.</li>
      <li><strong>Bir aktarmanız daha mı var?</strong> 100 ml'yi aşan sıvıların oradaki güvenlikten
      geçip geçmeyeceğini kasada sorun; poşeti, fişi içinde olacak şekilde kapalı tutun.</li>
    </ul>
    <h2>Varışta</h2>
    <p>Yurt dışından geliyorsanız gümrükten geçmeden önce dış hatlar geliş alanındaki Unifree
    mağazalarından alışveriş yapabilirsiniz. Burada bir elektronik mağazası da vardır; transit
    alanda kalan yolcular bu mağazaya ulaşamaz.</p>
    <p>Aldıklarınız Türkiye'ye girişteki limitinize sayılır; Bilgi bölümündeki <strong>Gümrük
    muafiyetleri</strong> sayfasına bakın.</p>
photoKeys:
  - shop-perfume-amber
  - shop-cosmetics
  - shop-chocolates
updatedAt: "2027-01-09T12:00:00+03:00"
