const SKIES = {
  sunset: ['#F2B880', '#8D6B9E', '#414769', '#1F2338'],
  sea: ['#BDE8F2', '#5BB2CC', '#1F7A8C', '#12495A'],
  spring: ['#FBF0C4', '#A7D8A9', '#4C9A6A', '#24573F'],
  winter: ['#D5DAE3', '#98A2B5', '#68728A', '#3A4154'],
};

function drawPicture(width, height, drawContent) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  drawContent(canvas.getContext('2d'));
  return canvas.toDataURL('image/jpeg');
}

function drawLandscape(skyName, width, height) {
  const [skyTop, skyBottom, farColor, nearColor] = SKIES[skyName];
  return drawPicture(width, height, (context) => {
    const gradient = context.createLinearGradient(0, 0, 0, height * 0.8);
    gradient.addColorStop(0, skyTop);
    gradient.addColorStop(1, skyBottom);
    context.fillStyle = gradient;
    context.fillRect(0, 0, width, height);
    context.fillStyle = '#FFF0D0';
    context.arc(width * 0.74, height * 0.32, width * 0.07, 0, 2 * Math.PI);
    context.fill();
    context.scale(width / 100, height / 100);
    context.fillStyle = farColor;
    context.fill(new Path2D('M0 72 L23 36 L40 62 L55 46 L82 72 L100 60 V100 H0 Z'));
    context.fillStyle = nearColor;
    context.fill(new Path2D('M0 86 L34 62 L62 80 L100 68 V100 H0 Z'));
  });
}

function drawTreat(emoji, backgroundColor) {
  return drawPicture(480, 480, (context) => {
    context.fillStyle = backgroundColor;
    context.fillRect(0, 0, 480, 480);
    Object.assign(context, {
      font: '240px sans-serif',
      textAlign: 'center',
      textBaseline: 'middle',
    });
    context.fillText(emoji, 240, 255);
  });
}

/** Returns a data URL for each photo path in the demo records. */
export function drawDemoPictures() {
  return {
    'photos/hike.jpg': drawLandscape('sunset', 1200, 800),
    'photos/coast.jpg': drawLandscape('sea', 1200, 800),
    'photos/first.jpg': drawLandscape('winter', 900, 1200),
    'photos/latest.jpg': drawLandscape('spring', 900, 1200),
    'photos/tea.jpg': drawTreat('🧋', '#F3D9C3'),
    'photos/soda.jpg': drawTreat('🥤', '#F6C9C5'),
  };
}
