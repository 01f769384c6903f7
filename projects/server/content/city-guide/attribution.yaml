en: >-
  This guide is model-written: an AI model wrote it from public sources, including the airport,
  Turkish Airlines, transport operators and independent city guides. Hours and prices change, so
  check before you go.

  Positions: © OpenStreetMap contributors, © OpenMapTiles.
tr: >-
  Bu rehberi bir yapay zekâ modeli; havalimanı, Türk Hava Yolları, ulaşım işletmeleri ve bağımsız
  şehir rehberleri gibi herkese açık kaynaklardan yararlanarak yazmıştır. Saatler ve fiyatlar
  değişebilir; gitmeden önce kontrol edin.

  Konumlar: © OpenStreetMap contributors, © OpenMapTiles.
