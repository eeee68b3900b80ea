import { APP_STORE, FIGURES, GOOGLE_PLAY, type LegalWording } from './wording.ts';

export const fr: LegalWording = {
  terms: {
    title: 'Conditions d’utilisation',
    body: `<h2>Un avis, pas une garantie</h2>
<p>Trust Check utilise l’IA pour donner un second avis sur ce que montre une annonce, et peut se tromper. Le service
n’enquête pas sur les vendeurs, ne les certifie pas et ne promet aucun résultat. La décision d’acheter vous appartient.</p>
<h2>Usage raisonnable</h2>
<p>N’envoyez que des liens et des images que vous avez le droit de partager, et ne tentez pas de contourner les limites
ni de perturber le service.</p>
<h2>Vérifications gratuites et abonnement</h2>
<p>Vous disposez de ${FIGURES.free} vérification gratuite par semaine, à compter du lundi à 00:00 UTC. Une vérification ne
compte que si elle donne un verdict. L’abonnement couvre jusqu’à ${FIGURES.checks} vérifications par période de
${FIGURES.days} jours.</p>
<p>Le magasin d’applications affiche le prix et la période de facturation avant votre confirmation, et rien n’est débité
sans cette étape. L’abonnement se renouvelle automatiquement jusqu’à sa résiliation dans le magasin, qui gère aussi les
remboursements.</p>`,
  },
  privacy: {
    title: 'Confidentialité',
    body: `<h2>Ce que nous conservons</h2>
<ul>
<li>Un identifiant aléatoire, et votre adresse e-mail si vous vous connectez.</li>
<li>Vos vérifications jusqu’à ce que vous les supprimiez : le lien, le verdict et les mots cités de l’annonce.</li>
<li>Tout le texte lu dans une annonce ou une capture d’écran, pendant environ une heure après le verdict, pour que vous
puissiez ajouter une capture à cette vérification.</li>
<li>Les semaines dont vous avez utilisé la vérification gratuite.</li>
<li>L’état de votre abonnement et sa référence dans le magasin. Nous ne voyons jamais vos données de paiement.</li>
<li>Pour limiter les abus, une empreinte de votre adresse réseau, pendant environ une heure après votre inscription ou
une demande d’e-mail.</li>
</ul>
<h2>Ce que nous ne conservons pas</h2>
<p>Les captures d’écran et les photos sont lues en mémoire et jamais stockées. Il n’y a ni publicité ni pistage.</p>
<h2>Qui d’autre reçoit des données</h2>
<p>Notre serveur ouvre le lien que vous vérifiez : la boutique voit donc notre adresse et non la vôtre. L’IA fonctionne
sur nos propres serveurs. Notre prestataire de messagerie achemine les e-mails de connexion. Les magasins d’applications
reçoivent un identifiant de facturation aléatoire.</p>`,
    deletion: 'Supprimer vos données',
  },
  deletion: {
    title: 'Supprimer votre compte',
    inApp: 'Dans l’application Trust Check, ouvrez Réglages et choisissez Supprimer le compte.',
    withoutApp:
      'Sans l’application, saisissez ici l’adresse e-mail de votre compte. Nous vous enverrons un code de connexion pour confirmer.',
    byMail: (address) =>
      `Vous pouvez aussi nous demander de le supprimer : écrivez à ${address} depuis l’adresse de votre compte.`,
    removes: `La suppression de votre compte retire aussitôt du service vos vérifications, votre quota, votre adresse
e-mail et votre identifiant. Nous gardons pendant un an une empreinte de la clé de chaque session, sans lien avec vous,
pour prévenir vos autres appareils. Si vous étiez abonné, nous gardons la référence de l’abonnement dans le magasin, son
état et son nombre de vérifications récentes, sans lien avec vous, afin qu’il puisse être restauré.`,
    traces: {
      embedded:
        'Les traces dans les fichiers de la base de données sont effacées en quelques minutes, et celles des sauvegardes à leur expiration.',
      postgres:
        'Des traces peuvent subsister dans les fichiers de la base de données et dans les sauvegardes jusqu’à leur écrasement.',
    },
    billingGoesOn: `Supprimer votre compte ou l’application ne résilie pas l’abonnement. Résiliez-le dans l’${APP_STORE} ou sur ${GOOGLE_PLAY}.`,
  },
  form: {
    email: 'Adresse e-mail',
    send: 'M’envoyer un code',
    code: 'Code reçu par e-mail',
    confirm: 'Supprimer définitivement mon compte',
    done: 'C’est fait. Il n’y a plus de compte à cette adresse.',
    badAddress: 'Impossible d’écrire à cette adresse. Vérifiez qu’elle ne contient pas de faute.',
    wrongCode: 'Ce code est incorrect. Vérifiez-le et réessayez.',
    spentCode: 'Ce code n’est plus valable. Demandez-en un nouveau.',
    tooOften: 'Trop de tentatives. Réessayez plus tard.',
    failed: 'Cela n’a pas fonctionné. Réessayez dans un instant.',
  },
  contact: {
    title: 'Contact',
    runBy: (name) => `Ce service est exploité par ${name}.`,
    writeTo: (address) => `Écrivez à ${address}.`,
  },
};
