title:
  en: See
  tr: Gezilecek yerler
summary:
  en: Domes, palaces, bazaars and a ferry ride
  tr: Kubbeler, saraylar, çarşılar ve vapur keyfi
body:
  en: |
    <p>With only a few hours, go to <strong>Sultanahmet</strong>. Hagia Sophia, the Blue Mosque and
    the Basilica Cistern are a short walk apart, around one stop of the T1 tram.</p>
    <p>Hours and prices below are from June to November 2026. Prices are for foreign visitors, and
    hours are shorter in winter.</p>
    <h2>Start in Sultanahmet</h2>
    <ul>
      <li><strong>Hagia Sophia.</strong> The great Byzantine dome, now over a mosque; visitors see
      it from the gallery. 09:00–19:30, closed on Fridays 12:00–14:00. €25.</li>
      <li><strong>Blue Mosque.</strong> Known for its minarets and İznik tiles. 08:30–18:00, or
      19:00 in summer, with breaks during the day.</li>
      <li><strong>Basilica Cistern.</strong> A forest of columns beneath the street. 09:00–18:30.
      1,950 TL.</li>
    </ul>
    <h2>With half a day</h2>
    <ul>
      <li><strong>Topkapı Palace.</strong> The sultans' courtyards above the Bosphorus. 09:00–17:30,
      closed on Tuesdays. 2,750 TL. T1 to Gülhane.</li>
      <li><strong>Grand Bazaar.</strong> Covered lanes of carpets, gold and ceramics. About
      08:30–19:00, closed on Sundays. Free. T1 to Beyazıt.</li>
      <li><strong>Spice Bazaar.</strong> Smaller, and close to the ferries. About 08:00–19:30. Free.
      T1 to Eminönü.</li>
      <li><strong>A ferry to Asia.</strong> Boats cross from Eminönü to Kadıköy often during the
      day. 65.21 TL.</li>
    </ul>
    <h2>With a full day</h2>
    <ul>
      <li><strong>Süleymaniye Mosque.</strong> Sinan's masterpiece above the Golden Horn.
      09:00–18:00, except during Friday prayer. M2 to Vezneciler.</li>
      <li><strong>Galata Tower.</strong> The old city's skyline in one view. 08:30–18:30. €30. M2 to
      Şişhane.</li>
      <li><strong>Dolmabahçe Palace.</strong> Late Ottoman splendour on the water. 09:00–17:00,
      closed on Mondays. 2,000 TL. T1 to Kabataş.</li>
      <li><strong>Chora.</strong> Byzantine mosaics and frescoes. 09:00–18:00, closed on Fridays.
      €20. T4 to Edirnekapı.</li>
    </ul>
    <h2>Visiting a mosque</h2>
    <p>Most are free and pause visits at prayer times. Expect to take off your shoes and cover your
    shoulders and knees; women also cover their hair.</p>
  tr: |
    <p>Yalnızca birkaç saatiniz varsa <strong>Sultanahmet</strong>'e gidin. Ayasofya, Sultanahmet
    Camii ve Yerebatan Sarnıcı, T1 tramvayının aynı durağının çevresinde, birbirine yürüme
    mesafesindedir.</p>
    <p>Aşağıdaki saatler ve fiyatlar Haziran–Kasım 2026 dönemine aittir. Fiyatlar yabancı
    ziyaretçiler içindir; kışın ziyaret saatleri kısalır.</p>
    <h2>Sultanahmet'ten başlayın</h2>
    <ul>
      <li><strong>Ayasofya.</strong> Bugün cami olan yapının görkemli Bizans kubbesi ziyaretçi
      galerisinden görülür. 09:00–19:30; cuma günleri 12:00–14:00 arası kapalı. 25 €.</li>
      <li><strong>Sultanahmet Camii.</strong> Minareleri ve İznik çinileriyle ünlü. 08:30–18:00,
      yazın 19:00'a kadar; gün içinde ziyarete ara verilir.</li>
      <li><strong>Yerebatan Sarnıcı.</strong> Sokağın altında bir sütun ormanı. 09:00–18:30. 1.950
      TL.</li>
    </ul>
    <h2>Yarım gününüz varsa</h2>
    <ul>
      <li><strong>Topkapı Sarayı.</strong> Padişahların Boğaz'a bakan avluları. 09:00–17:30; salı
      günleri kapalı. 2.750 TL. T1 Gülhane durağı.</li>
      <li><strong>Kapalıçarşı.</strong> Halı, altın ve çini dolu sokaklar. Yaklaşık 08:30–19:00;
      pazar günleri kapalı. Ücretsiz. T1 Beyazıt durağı.</li>
      <li><strong>Mısır Çarşısı.</strong> Daha küçük ve vapurlara yakın. Yaklaşık 08:00–19:30.
      Ücretsiz. T1 Eminönü durağı.</li>
      <li><strong>Vapurla Anadolu Yakası.</strong> Eminönü'nden Kadıköy'e gün boyu sık sefer
      yapılır. 65,21 TL.</li>
    </ul>
    <h2>Tam gününüz varsa</h2>
    <ul>
      <li><strong>Süleymaniye Camii.</strong> Mimar Sinan'ın Haliç'e bakan şaheseri. Cuma namazı
      dışında 09:00–18:00. M2 Vezneciler istasyonu.</li>
      <li><strong>Galata Kulesi.</strong> Tarihî Yarımada'nın silüeti tek bakışta. 08:30–18:30. 30
      €. M2 Şişhane istasyonu.</li>
      <li><strong>Dolmabahçe Sarayı.</strong> Deniz kıyısında son dönem Osmanlı ihtişamı.
      09:00–17:00; pazartesi günleri kapalı. 2.000 TL. T1 Kabataş durağı.</li>
      <li><strong>Kariye.</strong> Bizans mozaikleri ve freskleri. 09:00–18:00; cuma günleri kapalı.
      20 €. T4 Edirnekapı durağı.</li>
    </ul>
    <h2>Cami ziyaretinde</h2>
    <p>Camilerin çoğu ücretsizdir ve namaz vakitlerinde ziyarete ara verilir. Ayakkabılarınızı
    çıkarmanız, omuzlarınızı ve dizlerinizi örtmeniz beklenir; kadınlar başlarını da örter.</p>
photoKeys:
  - city-maidens-tower-sunset
  - city-hagia-sophia
  - city-blue-mosque
  - city-basilica-cistern
  - city-topkapi-gate-of-felicity
  - city-galata-tower-street
  - city-dolmabahce-palace
updatedAt: "2027-01-09T12:00:00+03:00"
