import { parseEntries } from '../tableText';

/** Characters that always have this reading in a division's name. */
export const CHARACTER_READINGS = new Map(
  parseEntries(`
    都=du, 什=shi, 勒=le, 长=chang, 陂=pi, 圩=wei, 堡=bu, 藏=zang, 朝=chao, 厦=xia, 蚌=beng
    莞=guan, 漯=luo, 泊=bo, 柏=bai, 佛=fo, 阿=a, 那=na, 地=di, 的=de, 伽=jia, 似=si
  `),
);

/** Stems whose reading differs from both pinyin-pro's and `CHARACTER_READINGS`. */
export const STEM_READINGS = new Map(
  parseEntries(`
    闵行=min hang, 乐清=yue qing, 六合=lu he, 六安=lu an, 单县=shan xian, 蔚县=yu xian
    乐亭=lao ting, 长子=zhang zi, 洪洞=hong tong, 繁峙=fan shi, 浚县=xun xian, 泌阳=bi yang
    中牟=zhong mu, 牟平=mu ping, 牟定=mou ding, 涡阳=guo yang, 铅山=yan shan, 东阿=dong e
    莘县=shen xian, 番禺=pan yu, 大埔=da bu, 犍为=qian wei, 筠连=jun lian, 荥经=ying jing
    荥阳=xing yang, 尉犁=yu li, 尉氏=wei shi, 枞阳=zong yang, 歙县=she xian, 柞水=zha shui
    莎车=sha che, 宕昌=tan chang, 曾都=zeng du, 覃塘=qin tang, 重庆=chong qing, 召陵=shao ling
    浉河=shi he, 硚口=qiao kou, 鄱阳=po yang, 渑池=mian chi, 巴彦淖尔=ba yan nao er
    民乐=min le, 称多=chen duo, 调兵山=diao bing shan
  `),
);

/** Stems whose English name is not their pinyin. */
export const ENGLISH_NAMES = new Map(
  parseEntries(`
    陕西=Shaanxi, 内蒙古=Inner Mongolia, 西藏=Tibet
    哈尔滨=Harbin, 齐齐哈尔=Qiqihar, 加格达奇=Jiagedaqi, 杜尔伯特=Dorbod, 前郭尔罗斯=Qian Gorlos
    呼和浩特=Hohhot, 鄂尔多斯=Ordos, 呼伦贝尔=Hulunbuir, 巴彦淖尔=Bayannur, 乌兰察布=Ulanqab
    锡林郭勒=Xilingol, 阿拉善=Alxa, 海拉尔=Hailar, 乌兰浩特=Ulanhot, 二连浩特=Erenhot
    锡林浩特=Xilinhot, 霍林郭勒=Holingol, 阿尔山=Arxan, 额尔古纳=Ergun, 和林格尔=Horinger
    托克托=Togtoh, 科尔沁=Horqin, 土默特=Tumed, 准格尔=Jungar, 达拉特=Dalad, 鄂托克=Otog
    伊金霍洛=Ejin Horo, 乌拉特=Urad, 察哈尔=Chahar, 苏尼特=Sonid, 额济纳=Ejin, 喀喇沁=Harqin
    杭锦=Hanggin, 乌审=Uxin, 巴林=Bairin, 翁牛特=Ongniud, 克什克腾=Hexigten, 扎鲁特=Jarud
    扎赉特=Jalaid, 阿鲁科尔沁=Ar Horqin, 达尔罕茂明安联合=Darhan Muminggan, 鄂伦春=Oroqen
    鄂温克=Evenk, 莫力达瓦=Morin Dawa, 陈巴尔虎=Old Barag, 新巴尔虎=New Barag, 阿巴嘎=Abag
    东乌珠穆沁=East Ujimqin, 西乌珠穆沁=West Ujimqin, 白云鄂博=Bayan Obo
    拉萨=Lhasa, 日喀则=Shigatse, 昌都=Qamdo, 林芝=Nyingchi, 那曲=Nagqu, 阿里=Ngari, 江孜=Gyantse
    噶尔=Gar, 甘孜=Garze, 果洛=Golog, 格尔木=Golmud, 香格里拉=Shangri-La, 大柴旦=Da Qaidam
    乌鲁木齐=Urumqi, 克拉玛依=Karamay, 吐鲁番=Turpan, 博尔塔拉=Bortala, 巴音郭楞=Bayingolin
    阿克苏=Aksu, 克孜勒苏=Kizilsu, 喀什=Kashgar, 和田=Hotan, 伊犁=Ili, 阿勒泰=Altay, 库尔勒=Korla
    库车=Kuqa, 阿图什=Artux, 奎屯=Kuytun, 霍尔果斯=Khorgos, 阿拉尔=Aral, 图木舒克=Tumxuk
    可克达拉=Kokdala, 塔什库尔干=Tashkurgan, 巴里坤=Barkol, 察布查尔=Qapqal, 和布克赛尔=Hoboksar
    吉木萨尔=Jimsar, 布尔津=Burqin, 玛纳斯=Manas, 托克逊=Toksun
  `),
);
