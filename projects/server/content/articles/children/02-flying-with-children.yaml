title:
  en: Documents and airline rules
  tr: Belgeler ve havayolu kuralları
summary:
  en: Babies, children flying alone, pregnancy
  tr: Bebekler, yalnız uçan çocuklar, hamilelik
body:
  en: |
    <p>Every child, even a baby, needs <strong>their own passport</strong> to travel abroad. If a
    child is not travelling with both parents, it is wise to carry a consent letter; check what your
    destination asks for.</p>
    <p>The rules below are Turkish Airlines' from July 2026. Other airlines set their own.</p>
    <h2>Babies and children</h2>
    <ul>
      <li>Under-2s travel as infants, and those aged 2–11 as children.</li>
      <li>Each adult may hold one infant on their lap.</li>
      <li>Babies cannot fly in their first 48 hours, and need a doctor's note until about day
      8.</li>
      <li>One folding pushchair goes free, and you can keep it up to the aircraft door.</li>
    </ul>
    <h2>Children flying alone</h2>
    <p>Children aged 7–11 can travel as unaccompanied minors with a signed authorisation. Arrange it
    with the airline when you book.</p>
    <h2>During pregnancy</h2>
    <table>
      <thead><tr><th>Stage</th><th>Rule</th></tr></thead>
      <tbody>
        <tr><td>From week 28</td><td>Doctor's note, at most 10 days old</td></tr>
        <tr><td>From week 32, twins or more</td><td>No travel</td></tr>
        <tr><td>From week 36</td><td>No travel</td></tr>
      </tbody>
    </table>
    <p>Turkish Airlines has more, in Turkish, on
    <a href="https://www.turkishairlines.com/tr-tr/bilgi-edin/bebek-cocuk-yolcular-sorulari">children</a>
    and
    <a href="https://www.turkishairlines.com/tr-tr/bilgi-edin/hamile-yolcular-sorulari">pregnancy</a>.</p>
  tr: |
    <p>Yurt dışına çıkacak her çocuğun, bebek bile olsa <strong>kendi pasaportu</strong> olmalıdır.
    Çocuk anne ve babasının ikisiyle birden seyahat etmiyorsa muvafakatname bulundurmanızda yarar
    vardır; gideceğiniz ülkenin ne istediğini kontrol edin.</p>
    <p>Aşağıdakiler Türk Hava Yolları'nın Temmuz 2026 tarihli kurallarıdır. Diğer havayollarının
    kuralları farklı olabilir.</p>
    <h2>Bebekler ve çocuklar</h2>
    <ul>
      <li>2 yaşından küçükler bebek, 2–11 yaşındakiler çocuk yolcu sayılır.</li>
      <li>Her yetişkin kucağında bir bebekle uçabilir.</li>
      <li>Bebekler doğumdan sonraki ilk 48 saatte uçamaz; yaklaşık 8. güne kadar doktor raporu
      gerekir.</li>
      <li>Katlanabilir bir puset ücretsiz taşınır ve uçağın kapısına kadar kullanılabilir.</li>
    </ul>
    <h2>Yalnız uçan çocuklar</h2>
    <p>7–11 yaşındaki çocuklar, imzalı izin belgesiyle refakatsiz çocuk yolcu olarak uçabilir. Bunu
    rezervasyon sırasında havayoluna bildirin.</p>
    <h2>Hamilelikte</h2>
    <table>
      <thead><tr><th>Dönem</th><th>Kural</th></tr></thead>
      <tbody>
        <tr><td>28. haftadan itibaren</td><td>En çok 10 günlük doktor raporu</td></tr>
        <tr><td>Çoğul gebelikte 32. haftadan itibaren</td><td>Uçuşa izin verilmez</td></tr>
        <tr><td>36. haftadan itibaren</td><td>Uçuşa izin verilmez</td></tr>
      </tbody>
    </table>
    <p>Ayrıntılar için Türk Hava Yolları'nın
    <a href="https://www.turkishairlines.com/tr-tr/bilgi-edin/bebek-cocuk-yolcular-sorulari">çocuk yolcu</a>
    ve
    <a href="https://www.turkishairlines.com/tr-tr/bilgi-edin/hamile-yolcular-sorulari">hamile yolcu</a>
    sayfalarına bakın.</p>
photoKeys:
  - aviation-wing-at-dusk
updatedAt: "2027-01-09T12:00:00+03:00"
