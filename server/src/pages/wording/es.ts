import { APP_STORE, FIGURES, GOOGLE_PLAY, type LegalWording } from './wording.ts';

export const es: LegalWording = {
  terms: {
    title: 'Condiciones de uso',
    body: `<h2>Una opinión, no una garantía</h2>
<p>Trust Check usa IA para dar una segunda opinión sobre lo que muestra un anuncio. Puede equivocarse. No investiga ni
certifica a los vendedores, ni promete ningún resultado. La decisión de comprar es tuya.</p>
<h2>Uso razonable</h2>
<p>Envía solo enlaces e imágenes que puedas compartir, y no intentes eludir los límites ni perturbar el servicio.</p>
<h2>Comprobaciones gratuitas y suscripción</h2>
<p>Tienes ${FIGURES.free} comprobación gratuita por semana, desde el lunes a las 00:00 UTC. Una comprobación solo cuenta
si da un veredicto. La suscripción cubre hasta ${FIGURES.checks} comprobaciones en cualquier periodo de ${FIGURES.days} días.</p>
<p>La tienda de apps muestra el precio y el periodo de facturación antes de que confirmes, y no se cobra nada sin ese
paso. La suscripción se renueva automáticamente hasta que la canceles en la tienda, que también gestiona los reembolsos.</p>`,
  },
  privacy: {
    title: 'Privacidad',
    body: `<h2>Qué guardamos</h2>
<ul>
<li>Un identificador aleatorio y, si inicias sesión, tu dirección de correo.</li>
<li>Tus comprobaciones hasta que las elimines: el enlace, el veredicto y las palabras citadas del anuncio.</li>
<li>Todo el texto que leemos de un anuncio o una captura, durante aproximadamente una hora tras el veredicto, para que
puedas añadir una captura a esa comprobación.</li>
<li>En qué semanas has usado la comprobación gratuita.</li>
<li>El estado de tu suscripción y su referencia en la tienda de apps. Nunca vemos tus datos de pago.</li>
<li>Para limitar los abusos, una huella de tu dirección de red durante aproximadamente una hora después de darte de alta
o pedir un correo.</li>
</ul>
<h2>Qué no guardamos</h2>
<p>Las capturas y las fotos se leen en memoria y nunca se almacenan. No hay publicidad ni seguimiento.</p>
<h2>Quién más recibe datos</h2>
<p>Nuestro servidor abre el enlace que compruebas, así que la tienda ve nuestra dirección y no la tuya. La IA funciona
en nuestros propios servidores. Nuestro proveedor de correo entrega los mensajes de inicio de sesión. Las tiendas de
apps reciben un identificador de facturación aleatorio.</p>`,
    deletion: 'Eliminar tus datos',
  },
  deletion: {
    title: 'Eliminar tu cuenta',
    inApp: 'En la app Trust Check, abre Ajustes y elige Eliminar cuenta.',
    withoutApp:
      'Sin la app, escribe aquí el correo de tu cuenta. Te enviaremos un código de inicio de sesión para confirmar.',
    byMail: (address) =>
      `También puedes pedirnos que la eliminemos: escribe a ${address} desde el correo de tu cuenta.`,
    removes: `Al eliminar tu cuenta, tus comprobaciones, tu cupo, tu correo y tu identificador desaparecen del servicio
de inmediato. Durante un año guardamos una huella de la clave de cada sesión, sin vínculo contigo, para avisar a tus
otros dispositivos. Si te suscribiste, guardamos la referencia de la suscripción en la tienda, su estado y su número de
comprobaciones recientes, sin vínculo contigo, para que se pueda restaurar.`,
    traces: {
      embedded:
        'Los restos en los archivos de la base de datos se borran en minutos, y los de las copias de seguridad cuando estas caducan.',
      postgres:
        'Pueden quedar restos en los archivos de la base de datos y en las copias de seguridad hasta que se sobrescriban.',
    },
    billingGoesOn: `Eliminar tu cuenta o la app no cancela la suscripción. Cancélala en el ${APP_STORE} o en ${GOOGLE_PLAY}.`,
  },
  form: {
    email: 'Correo electrónico',
    send: 'Enviarme un código',
    code: 'Código del correo',
    confirm: 'Eliminar mi cuenta para siempre',
    done: 'Hecho. Ya no hay ninguna cuenta con esta dirección.',
    badAddress: 'No se puede enviar correo a esta dirección. Comprueba que esté bien escrita.',
    wrongCode: 'El código no es correcto. Revísalo e inténtalo de nuevo.',
    spentCode: 'Este código ya no sirve. Pide uno nuevo.',
    tooOften: 'Demasiados intentos. Inténtalo más tarde.',
    failed: 'No ha funcionado. Inténtalo de nuevo en un momento.',
  },
  contact: {
    title: 'Contacto',
    runBy: (name) => `Este servicio lo gestiona ${name}.`,
    writeTo: (address) => `Escribe a ${address}.`,
  },
};
